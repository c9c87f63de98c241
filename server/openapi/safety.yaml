paths:
  /blocks:
    get:
      operationId: listBlockedPlayers
      summary: The players whom the caller has blocked, latest first.
      tags: [Friends]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedPlayerPage' }
  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: blockPlayer
      summary: Hides two players from each other, ends their friendship and cancels their future matches.
      description: 'Error codes: PLAYER_NOT_FOUND, CANNOT_TARGET_SELF.'
      tags:
        &blockTags [Friends, Players, Matches, Results, Bookings, Events, Comments, Notifications]
      responses:
        '204':
          description: The player is blocked.
    delete:
      operationId: unblockPlayer
      tags: *blockTags
      responses:
        '204':
          description: The caller no longer blocks the player.
  /reports:
    post:
      operationId: createReport
      summary: Reports a player, comment or event to the operator.
      description: 'Error codes: NOT_FOUND, PLAYER_NOT_FOUND, CANNOT_TARGET_SELF.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [subjectType, subjectId, reason]
              properties:
                subjectType: { type: string, enum: [player, comment, event] }
                subjectId: { $ref: '#/components/schemas/Id' }
                reason: { type: string, enum: [harassment, offensive, spam, fake, other] }
                details: { type: string, maxLength: 300, default: '' }
      responses:
        '204':
          description: The report is stored.
components:
  schemas:
    BlockedPlayer:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required: [blockedAt]
          properties:
            blockedAt: { $ref: '#/components/schemas/Instant' }
    BlockedPlayerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedPlayer' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
