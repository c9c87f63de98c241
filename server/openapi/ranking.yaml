paths:
  /ranking:
    get:
      operationId: listRanking
      summary: Players by points, then wins. Players with equal points and wins share a rank.
      description: Scope `radius` answers 422 LOCATION_REQUIRED to a caller with no coordinates.
      tags: [Results, Me]
      parameters:
        - name: scope
          in: query
          schema: { type: string, enum: [all, level, radius], default: all }
        - name: start
          in: query
          description: With `me` and no cursor, the page starts two rows above the caller's.
          schema: { type: string, enum: [top, me], default: top }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the ranking, and the caller's own entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RankingPage' }
components:
  schemas:
    RankingEntry:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required: [rank, points, winCount]
          properties:
            rank: { type: integer }
            points: { type: integer }
            winCount: { type: integer }
    RankingPage:
      type: object
      required: [items, nextCursor, isFirstPage, currentPlayer]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RankingEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        isFirstPage: { type: boolean, description: Whether `items` starts with the leader. }
        currentPlayer:
          allOf:
            - $ref: '#/components/schemas/RankingEntry'
            - type: object
              required: [nextRank, pointsToNextRank]
              properties:
                nextRank: { type: integer, nullable: true, description: Null at rank 1. }
                pointsToNextRank:
                  type: integer
                  nullable: true
                  description: 0 when the next rank has equal points and more wins.
    PlayerRank:
      type: object
      description: Within the caller's radius for a player who lives inside it, else among all.
      required: [position, scope]
      properties:
        position: { type: integer }
        scope: { type: string, enum: [radius, all] }
    HomeRankingSections:
      type: object
      required: [rank]
      properties:
        rank: { $ref: '#/components/schemas/PlayerRank' }
