paths:
  /players/{id}/stats:
    get:
      operationId: getPlayerStats
      summary: A player's statistics over their validated matches.
      tags: [Results, Me]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlayerStats' }
components:
  schemas:
    WinLossRecord:
      type: object
      required: [winCount, lossCount]
      properties:
        winCount: { type: integer }
        lossCount: { type: integer }
    PlayerStats:
      type: object
      required:
        - player
        - rank
        - points
        - matchCount
        - winCount
        - lossCount
        - winPercent
        - currentStreak
        - longestWinStreak
        - sets
        - tiebreaks
        - decidingSets
        - afterLosingFirstSet
        - byOpponentLevel
        - trend
        - frequentOpponents
        - headToHead
      properties:
        player: { $ref: '#/components/schemas/PlayerSummary' }
        rank: { $ref: '#/components/schemas/PlayerRank' }
        points: { type: integer }
        matchCount: { type: integer }
        winCount: { type: integer }
        lossCount: { type: integer }
        winPercent: { type: integer }
        currentStreak:
          type: object
          nullable: true
          required: [isWin, matchCount]
          properties:
            isWin: { type: boolean }
            matchCount: { type: integer }
        longestWinStreak: { type: integer }
        sets: { $ref: '#/components/schemas/WinLossRecord' }
        tiebreaks: { $ref: '#/components/schemas/WinLossRecord' }
        decidingSets: { $ref: '#/components/schemas/WinLossRecord' }
        afterLosingFirstSet: { $ref: '#/components/schemas/WinLossRecord' }
        byOpponentLevel:
          type: object
          description: By the opponent's level when the match was accepted.
          required: [amateur, semi_pro, pro]
          properties:
            amateur: { $ref: '#/components/schemas/WinLossRecord' }
            semi_pro: { $ref: '#/components/schemas/WinLossRecord' }
            pro: { $ref: '#/components/schemas/WinLossRecord' }
        trend:
          type: array
          description: The last 10 matches by `scheduledAt`, oldest first.
          items:
            type: object
            required: [matchId, isWin, points]
            properties:
              matchId: { $ref: '#/components/schemas/Id' }
              isWin: { type: boolean }
              points: { type: integer }
        frequentOpponents:
          type: array
          description: Up to 10 opponents with 2 or more matches, most frequent first.
          items: { $ref: '#/components/schemas/OpponentRecord' }
        headToHead:
          type: object
          nullable: true
          description: Against the caller; null in the caller's own statistics.
          required: [viewerWinCount, playerWinCount]
          properties:
            viewerWinCount: { type: integer }
            playerWinCount: { type: integer }
