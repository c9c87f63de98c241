paths:
  /feed:
    get:
      operationId: listFeedItems
      summary: Friends' validated results, upcoming matches and trophies, newest first.
      tags: [Friends, Comments, Results]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPage' }
components:
  schemas:
    FeedMatch:
      description: The fields of a Match that the feed shows.
      type: object
      required:
        [
          id,
          state,
          scheduledAt,
          format,
          creatorId,
          opponentId,
          creator,
          opponent,
          sets,
          winnerId,
          commentCount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        state: { type: string, enum: [accepted, validated] }
        scheduledAt: { $ref: '#/components/schemas/Instant' }
        format: { $ref: '#/components/schemas/MatchFormat' }
        creatorId: { $ref: '#/components/schemas/Id' }
        opponentId: { $ref: '#/components/schemas/Id' }
        creator: { $ref: '#/components/schemas/PlayerSummary' }
        opponent: { $ref: '#/components/schemas/PlayerSummary' }
        sets: { type: array, items: { $ref: '#/components/schemas/SetScore' } }
        winnerId: { type: string, nullable: true }
        commentCount: { type: integer }
    FeedItem:
      description: A trophy has `player` and `trophy`; the other kinds have `match`.
      type: object
      required: [id, kind, occurredAt]
      properties:
        id: { type: string }
        kind: { type: string, enum: [result, upcomingMatch, trophy] }
        occurredAt: { $ref: '#/components/schemas/Instant' }
        match: { $ref: '#/components/schemas/FeedMatch' }
        player: { $ref: '#/components/schemas/PlayerSummary' }
        trophy:
          type: object
          required: [code, title, rule, threshold]
          properties:
            code: { $ref: '#/components/schemas/TrophyCode' }
            title: { type: string }
            rule: { type: string }
            threshold: { type: integer }
    FeedPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    HomeFeedSections:
      type: object
      required: [activity]
      properties:
        activity: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
