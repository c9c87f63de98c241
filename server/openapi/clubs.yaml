paths:
  /clubs:
    get:
      operationId: listClubs
      summary: The caller's clubs, by name
      tags: [Clubs]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of clubs
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubPage' }
  /clubs/{id}:
    get:
      operationId: getClub
      summary: A club, for its members
      tags: [Clubs]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The club
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Club' }
    patch:
      operationId: updateClub
      summary: Change a club's name, address or pin (admin)
      description: lat and lon are given together.
      tags: [Clubs, Events, Bookings]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: { type: string, minLength: 1, maxLength: 120 }
                address: { type: string, maxLength: 120 }
                lat: { type: number, minimum: -90, maximum: 90 }
                lon: { type: number, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: The updated club
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Club' }
  /clubs/{id}/dashboard:
    get:
      operationId: getClubDashboard
      summary: A club's registration counts and join code (admin)
      tags: [Clubs, Members]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The dashboard
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubDashboard' }
  /clubs/{id}/join-code:
    post:
      operationId: replaceJoinCode
      summary: Replace a club's join code, which invalidates the previous one (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The dashboard, with the new code
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubDashboard' }
components:
  schemas:
    Club:
      type: object
      required:
        [
          id,
          name,
          address,
          city,
          lat,
          lon,
          timeZone,
          createdAt,
          adminIds,
          isAdmin,
          memberNumber,
          memberSince,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        lat: { type: number }
        lon: { type: number }
        timeZone: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        adminIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        isAdmin: { type: boolean, description: Whether the caller is an admin of the club }
        memberNumber: { type: string, nullable: true, description: The caller's member number }
        memberSince: { $ref: '#/components/schemas/Instant' }
    ClubPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Club' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ClubDashboard:
      type: object
      required:
        [
          name,
          memberCount,
          invitationCount,
          expiredInvitationCount,
          joinRequestCount,
          joinCode,
          joinUrl,
        ]
      properties:
        name: { type: string }
        memberCount: { type: integer }
        invitationCount:
          { type: integer, description: 'Pending invitations, expired ones included' }
        expiredInvitationCount: { type: integer }
        joinRequestCount: { type: integer }
        joinCode: { type: string }
        joinUrl: { type: string }
