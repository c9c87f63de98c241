paths:
  /me:
    get:
      operationId: getMe
      tags: [Me]
      x-allows-new-account: true
      responses:
        '200': &userResponse
          description: The caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /me/profile:
    put:
      operationId: updateProfile
      summary: Saves the profile. An unknown city is saved without coordinates.
      description: 'Error codes: INVALID_AVAILABILITY with `blockIndex`, UNKNOWN_CITY for a `cityId`.'
      tags: [Me, Players, Matches, Results, Events]
      x-allows-new-account: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                [displayName, city, timeZone, radiusKm, racquet, surface, level, availability]
              properties:
                displayName: { type: string, minLength: 1, maxLength: 40 }
                description: { type: string, maxLength: 500, default: '' }
                city: { type: string, minLength: 1, maxLength: 120 }
                cityId: { $ref: '#/components/schemas/NullableCityId' }
                timeZone: { $ref: '#/components/schemas/TimeZoneName' }
                radiusKm: { $ref: '#/components/schemas/SearchRadiusKm' }
                racquet: { $ref: '#/components/schemas/Racquet' }
                surface: { $ref: '#/components/schemas/PreferredSurface' }
                level: { $ref: '#/components/schemas/Level' }
                availability:
                  type: array
                  maxItems: 28
                  items: { $ref: '#/components/schemas/AvailabilityBlock' }
      responses:
        '200': *userResponse
  /me/settings:
    patch:
      operationId: updateSettings
      tags: [Me, Players, Matches, Results, Events, Notifications]
      x-allows-new-account: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                locale: { $ref: '#/components/schemas/Locale' }
                radiusKm: { $ref: '#/components/schemas/SearchRadiusKm' }
                mutedNotificationCategories:
                  type: array
                  maxItems: 12
                  uniqueItems: true
                  items: { $ref: '#/components/schemas/NotificationCategory' }
      responses:
        '200': *userResponse
  /me/push-token:
    put:
      operationId: updatePushToken
      x-allows-new-account: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pushToken]
              properties:
                pushToken: { type: string, nullable: true, maxLength: 4096 }
      responses:
        '204':
          description: Saved.
components:
  schemas:
    TimeZoneName:
      type: string
      format: time-zone
      maxLength: 64
      example: Europe/Madrid
    SearchRadiusKm:
      type: integer
      minimum: 1
      maximum: 200
    Racquet:
      type: string
      enum: [power, control, spin, all_round, other]
    PreferredSurface:
      type: string
      enum: [clay, hard, grass, carpet, any]
    User:
      type: object
      description: The caller's own account. The profile fields are null until `hasProfile`.
      additionalProperties: false
      required:
        - id
        - hasProfile
        - displayName
        - description
        - city
        - cityId
        - country
        - lat
        - lon
        - timeZone
        - radiusKm
        - racquet
        - surface
        - level
        - availability
        - points
        - matchCount
        - winCount
        - locale
        - mutedNotificationCategories
        - hasRecoveryCode
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        hasProfile: { type: boolean }
        displayName: { type: string, nullable: true }
        description: { type: string }
        city: { type: string, nullable: true }
        cityId: { $ref: '#/components/schemas/NullableCityId' }
        country: { type: string, nullable: true, description: In the user's locale. }
        lat: { type: number, nullable: true }
        lon: { type: number, nullable: true }
        timeZone: { type: string }
        radiusKm: { type: integer }
        racquet:
          { type: string, nullable: true, enum: [power, control, spin, all_round, other, null] }
        surface: { type: string, nullable: true, enum: [clay, hard, grass, carpet, any, null] }
        level: { type: string, nullable: true, enum: [amateur, semi_pro, pro, null] }
        availability:
          type: array
          items: { $ref: '#/components/schemas/AvailabilityBlock' }
        points: { type: integer }
        matchCount: { type: integer }
        winCount: { type: integer }
        locale: { $ref: '#/components/schemas/Locale' }
        mutedNotificationCategories:
          type: array
          items: { $ref: '#/components/schemas/NotificationCategory' }
        hasRecoveryCode: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
