paths:
  /matches/{id}/result:
    post:
      operationId: submitResult
      summary: Submits the score of a played or disputed match, which starts the opponent's 72 h.
      description: >-
        422 INVALID_SCORE has `setIndex` and `reason`: invalidGames, missingTiebreak,
        unexpectedTiebreak, wrongTiebreakWinner, invalidTiebreak, setAfterDecider or
        incompleteMatch. 409 is INVALID_MATCH_STATE or OPERATOR_REQUIRED.
      tags: [Matches, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: &scoreRequest
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [sets]
              properties:
                sets: { $ref: '#/components/schemas/Score' }
      responses: &updatedMatchResponses
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
    put:
      operationId: editResult
      summary: Replaces the caller's own pending score. The opponent's 72 h start again.
      tags: [Matches]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: *scoreRequest
      responses: *updatedMatchResponses
  /matches/{id}/validate:
    post:
      operationId: validateResult
      summary: Confirms or disputes the score that the opponent submitted.
      description: >-
        409 RESULT_CHANGED when `resultVersion` is not the current one; 403 OWN_RESULT for the
        submitter.
      tags: [Matches, Results, Trophies, Me, Players, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [decision, resultVersion]
              properties:
                decision: { type: string, enum: [confirm, dispute] }
                resultVersion: { type: integer, minimum: 0 }
                reason: { type: string, maxLength: 300, description: Required for a dispute. }
                sets:
                  description: >-
                    The corrected score. A dispute without it says that the match was not played.
                  allOf:
                    - $ref: '#/components/schemas/Score'
      responses: *updatedMatchResponses
  /matches/{id}/not-played:
    post:
      operationId: reportNotPlayed
      summary: Says that the match was not played or not finished.
      description: The match is cancelled when both players say so, or no result follows in 72 h.
      tags: [Matches, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses: *updatedMatchResponses
  /results:
    get:
      operationId: listResults
      summary: The caller's validated matches, latest first.
      tags: [Results]
      parameters:
        - { name: opponentId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of results.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PlayerResult' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /opponents:
    get:
      operationId: listOpponents
      summary: The caller's opponents in validated matches, most frequent first.
      tags: [Results]
      parameters:
        - { name: name, in: query, allowReserved: true, schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of opponents.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/OpponentRecord' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
components:
  schemas:
    SetScore:
      type: object
      description: Games (a, b) and tiebreak points (tbA, tbB). In a match, side a is the creator.
      additionalProperties: false
      required: [a, b]
      properties:
        a: { type: integer, minimum: 0, maximum: 99 }
        b: { type: integer, minimum: 0, maximum: 99 }
        tbA: { type: integer, minimum: 0, maximum: 99 }
        tbB: { type: integer, minimum: 0, maximum: 99 }
    Score:
      type: array
      maxItems: 10
      items: { $ref: '#/components/schemas/SetScore' }
    MatchPoints:
      type: object
      nullable: true
      required: [winner, loser]
      properties:
        winner: { type: integer }
        loser: { type: integer }
    MatchResultFields:
      type: object
      required:
        - resultVersion
        - sets
        - winnerId
        - submittedBy
        - submittedAt
        - pendingPoints
        - autoValidatesAt
        - pointsAwarded
        - validationSource
        - disputedBy
        - disputeReason
        - correctedSets
        - requiresOperator
        - notPlayedBy
        - autoCancelsAt
      properties:
        resultVersion:
          type: integer
          description: Incremented by each submission; 0 before the first.
        sets: { $ref: '#/components/schemas/Score' }
        winnerId: { type: string, format: uuid, nullable: true }
        submittedBy: { type: string, format: uuid, nullable: true }
        submittedAt: { type: string, format: date-time, nullable: true }
        pendingPoints: { $ref: '#/components/schemas/MatchPoints' }
        autoValidatesAt: { type: string, format: date-time, nullable: true }
        pointsAwarded: { $ref: '#/components/schemas/MatchPoints' }
        validationSource:
          type: string
          nullable: true
          enum: [opponent, timeout, operator, null]
        disputedBy: { type: string, format: uuid, nullable: true }
        disputeReason: { type: string, nullable: true }
        correctedSets:
          type: array
          nullable: true
          description: The score of the dispute. Null when it says that the match was not played.
          items: { $ref: '#/components/schemas/SetScore' }
        requiresOperator:
          type: boolean
          description: Only the operator can settle or cancel this disputed match.
        notPlayedBy: { type: string, format: uuid, nullable: true }
        autoCancelsAt: { type: string, format: date-time, nullable: true }
    PlayerResult:
      type: object
      description: A validated match from the caller's side, who is side a of `sets`.
      required: [matchId, scheduledAt, opponent, sets, isWin, points]
      properties:
        matchId: { $ref: '#/components/schemas/Id' }
        scheduledAt: { $ref: '#/components/schemas/Instant' }
        opponent: { $ref: '#/components/schemas/PlayerSummary' }
        sets: { $ref: '#/components/schemas/Score' }
        isWin: { type: boolean }
        points: { type: integer }
    OpponentRecord:
      type: object
      description: The wins and losses against `player`.
      required: [player, matchCount, winCount, lossCount]
      properties:
        player: { $ref: '#/components/schemas/PlayerSummary' }
        matchCount: { type: integer }
        winCount: { type: integer }
        lossCount: { type: integer }
