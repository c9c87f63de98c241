paths:
  /clubs/{id}/members:
    get:
      operationId: listMembers
      summary: A club's members, by name (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: name
          in: query
          description: Matches the player's name, the listed name and the member number
          schema: { type: string, maxLength: 120 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
    post:
      operationId: addMembers
      summary: Add registered players (admin)
      description: 'Current members are skipped. Errors: PLAYER_NOT_FOUND, PLAYER_LEFT_CLUB.'
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [userIds]
              properties:
                userIds:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The number of new members
          content:
            application/json:
              schema:
                type: object
                required: [addedCount]
                properties:
                  addedCount: { type: integer }
  /clubs/{id}/members/{userId}:
    get:
      operationId: getMember
      summary: One member (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The member
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
    patch:
      operationId: updateMember
      summary: Set or clear a member number (admin)
      description: 'Errors: MEMBER_NUMBER_TAKEN, MEMBER_NUMBER_INVITED.'
      tags: [Members, Clubs]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [memberNumber]
              properties:
                memberNumber: { type: string, maxLength: 40 }
      responses:
        '200':
          description: The updated member
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
    delete:
      operationId: removeMember
      summary: Remove a member (admin), or leave the club when userId is the caller
      description: "Cancels the member's future bookings at the club. Errors: MEMBER_IS_ADMIN."
      tags: [Members, Clubs, Bookings, Matches]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204':
          description: Removed
  /clubs/{id}/member-candidates:
    get:
      operationId: listMemberCandidates
      summary: Registered players by name, nearest to the club first (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: name, in: query, required: true, schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberCandidatePage' }
  /clubs/{id}/member-exports:
    post:
      operationId: exportMembers
      summary: Members and pending invitations as CSV, in the caller's language (admin)
      tags: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CsvFile' }
components:
  schemas:
    Member:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required: [city, isAdmin, listedName, memberNumber, addedBy, addedAt]
          properties:
            city: { type: string, nullable: true }
            isAdmin: { type: boolean }
            listedName: { type: string, nullable: true }
            memberNumber: { type: string, nullable: true }
            addedBy: { $ref: '#/components/schemas/NullablePlayerSummary' }
            addedAt: { $ref: '#/components/schemas/Instant' }
    MemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MemberCandidate:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required: [city, membership]
          properties:
            city: { type: string, nullable: true }
            membership: { type: string, enum: [none, member, left] }
    MemberCandidatePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberCandidate' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    CsvFile:
      type: object
      required: [fileName, text]
      properties:
        fileName: { type: string }
        text: { type: string, description: Starts with a byte order mark }
