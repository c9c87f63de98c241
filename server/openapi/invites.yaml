paths:
  /invites/{code}:
    get:
      operationId: getMatchInvite
      summary: Preview a match invite
      description: >-
        Never consumes the code. Errors: INVITE_NOT_FOUND, INVITE_EXPIRED, INVITE_CANCELLED,
        INVITE_ALREADY_USED, OWN_INVITE. The error has `matchId` when the caller plays the match.
      tags: [Matches]
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TypedInviteCode' }
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchInvite' }
  /invites/{code}/accept:
    post:
      operationId: acceptMatchInvite
      summary: Accept a match invite
      description: The first player to accept becomes the opponent. The errors are the preview's.
      tags: [Matches]
      parameters:
        - name: code
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TypedInviteCode' }
      responses:
        '200':
          description: The accepted match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /codes/{code}:
    get:
      operationId: resolveInviteCode
      summary: Tell whether a code belongs to a match or a club
      description: 'Errors: INVITE_NOT_FOUND.'
      x-allows-new-account: true
      parameters:
        - name: code
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TypedInviteCode' }
      responses:
        '200':
          description: The kind and the normalized code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResolvedInviteCode' }

components:
  schemas:
    TypedInviteCode:
      description: Read regardless of case, spaces and hyphens.
      type: string
      maxLength: 64
    ResolvedInviteCode:
      type: object
      required: [kind, code]
      properties:
        kind: { type: string, enum: [match, club] }
        code: { type: string }
    MatchInvite:
      type: object
      required: [code, creator, scheduledAt, place, note, format, surface, expiresAt, clash]
      properties:
        code: { type: string }
        creator: { $ref: '#/components/schemas/PlayerSummary' }
        scheduledAt: { $ref: '#/components/schemas/Instant' }
        place: { type: string, nullable: true }
        note: { type: string, nullable: true }
        format: { $ref: '#/components/schemas/MatchFormat' }
        surface: { $ref: '#/components/schemas/MatchSurface' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        clash: { $ref: '#/components/schemas/MatchClash' }
