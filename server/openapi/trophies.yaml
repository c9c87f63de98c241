paths:
  /players/{id}/trophies:
    get:
      operationId: listPlayerTrophies
      summary: Every trophy, with the player's progress.
      tags: [Trophies]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The seven trophies.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Trophy' } }
  /me/trophies/seen:
    post:
      operationId: markTrophiesSeen
      summary: Clears `isNew` of the given trophies, on every device of the caller.
      tags: [Trophies]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [codes]
              properties:
                codes:
                  type: array
                  maxItems: 7
                  items: { $ref: '#/components/schemas/TrophyCode' }
      responses:
        '204':
          description: The trophies are no longer new.
components:
  schemas:
    TrophyCode:
      type: string
      enum: [first_match, played_10, played_50, played_100, wins_10, wins_25, streak_5]
    Trophy:
      type: object
      required: [code, title, rule, threshold, progress, earnedAt, isNew]
      properties:
        code: { $ref: '#/components/schemas/TrophyCode' }
        title: { type: string, description: In English; the app translates by `code`. }
        rule: { type: string, enum: [matches_played, wins, streak] }
        threshold: { type: integer }
        progress: { type: integer, description: From 0 to `threshold`. }
        earnedAt: { type: string, format: date-time, nullable: true }
        isNew: { type: boolean, description: Earned by the caller and not yet marked as seen. }
