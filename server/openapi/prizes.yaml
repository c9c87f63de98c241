paths:
  /prizes:
    get:
      operationId: listPrizes
      summary: The prizes on offer by `pointsRequired`, then retired ones that the caller unlocked.
      tags: [Trophies]
      responses:
        '200':
          description: The prizes.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Prize' } }
components:
  schemas:
    Prize:
      type: object
      required: [id, title, description, pointsRequired, unlockedAt, claimInstructions, isRetired]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        description: { type: string }
        pointsRequired: { type: integer }
        unlockedAt: { type: string, format: date-time, nullable: true }
        claimInstructions:
          type: string
          nullable: true
          description: Null while the prize is locked, and after it is retired.
        isRetired: { type: boolean }
