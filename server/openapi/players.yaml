paths:
  /players:
    get:
      operationId: listPlayers
      summary: Finds opponents, nearest first, then most recently active.
      description: >-
        `name` searches every player and ignores the other filters. Without it, a caller with no
        coordinates gets LOCATION_REQUIRED.
      tags: [Players, Matches]
      parameters:
        - name: level
          in: query
          description: Defaults to the caller's level.
          schema: { $ref: '#/components/schemas/Level' }
        - name: includeAdjacentLevels
          in: query
          schema: { type: boolean, default: false }
        - name: km
          in: query
          description: The search covers the smaller of this and the caller's `radiusKm`.
          schema: { $ref: '#/components/schemas/SearchRadiusKm' }
        - name: overlap
          in: query
          description: Only players who share at least 60 minutes of one day with the caller.
          schema: { type: boolean, default: false }
        - name: name
          in: query
          schema: { type: string, maxLength: 120 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/PlayerListItem' }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /players/{id}:
    get:
      operationId: getPlayer
      description: 'Error codes: PLAYER_NOT_FOUND, also for a blocked, suspended or deleted player.'
      tags: [Players, Friends]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The player's public profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Player' }
components:
  schemas:
    PlayerListItem:
      type: object
      required:
        - id
        - displayName
        - level
        - isDeleted
        - city
        - points
        - distanceKm
        - isSameCity
        - sharedBlocks
        - nextSharedTime
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        isDeleted: { type: boolean }
        city: { type: string }
        points: { type: integer }
        distanceKm:
          type: number
          nullable: true
          description: Between city centres, to 0.1 km. Null when either player has no coordinates.
        isSameCity: { type: boolean }
        sharedBlocks:
          type: array
          items: { $ref: '#/components/schemas/AvailabilityBlock' }
        nextSharedTime: { type: string, format: date-time, nullable: true }
    Player:
      allOf:
        - $ref: '#/components/schemas/PlayerListItem'
        - type: object
          required: [description, racquet, surface, availability, matchCount, winCount, friendship]
          properties:
            description: { type: string }
            racquet: { $ref: '#/components/schemas/Racquet' }
            surface: { $ref: '#/components/schemas/PreferredSurface' }
            availability:
              type: array
              items: { $ref: '#/components/schemas/AvailabilityBlock' }
            matchCount: { type: integer }
            winCount: { type: integer }
            friendship: { type: string, enum: [none, sent, received, accepted] }
