paths: {}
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
