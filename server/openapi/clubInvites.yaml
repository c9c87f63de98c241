paths:
  /clubs/{id}/invitations:
    get:
      operationId: listClubInvitations
      summary: A club's pending invitations, by name (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: name, in: query, schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of invitations
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubInvitationPage' }
    post:
      operationId: createClubInvitation
      summary: Create a personal single-use invitation, valid for 30 days (admin)
      description: 'Errors: ALREADY_INVITED, ALREADY_MEMBER.'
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
              required: [name]
              properties:
                name: { type: string, minLength: 1, maxLength: 120 }
                memberNumber: { type: string, maxLength: 40, default: '' }
      responses:
        '201':
          description: The invitation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubInvitation' }
  /clubs/{id}/invitations/{invitationId}:
    get:
      operationId: getClubInvitation
      summary: One pending invitation (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: invitationId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '200':
          description: The invitation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubInvitation' }
    delete:
      operationId: revokeClubInvitation
      summary: Revoke a pending invitation (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: invitationId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '204':
          description: Revoked
  /clubs/{id}/invitations/{invitationId}/renew:
    post:
      operationId: renewClubInvitation
      summary: Make an invitation valid for 30 days from now, with the same code (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: invitationId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '200':
          description: The invitation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubInvitation' }
  /clubs/{id}/invitation-renewals:
    post:
      operationId: renewExpiredClubInvitations
      summary: Renew every expired invitation (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The number of renewed invitations
          content:
            application/json:
              schema:
                type: object
                required: [renewedCount]
                properties:
                  renewedCount: { type: integer }
  /clubs/{id}/join-requests:
    get:
      operationId: listJoinRequests
      summary: A club's join requests, newest first (admin)
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: name, in: query, schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of join requests
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinRequestPage' }
  /clubs/{id}/join-requests/{requestId}/decision:
    post:
      operationId: decideJoinRequest
      summary: Approve or reject one join request (admin)
      description: 'Errors: INVITATION_NOT_MATCHING.'
      tags: [Members]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: requestId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [decision]
              properties:
                decision: { type: string, enum: [approve, reject] }
                invitationId:
                  type: string
                  format: uuid
                  nullable: true
                  description: >-
                    The matching invitation that an approval settles, or null for none.
                    Defaults to the only matching invitation.
      responses:
        '204':
          description: Decided
  /clubs/{id}/join-request-decisions:
    post:
      operationId: decideAllJoinRequests
      summary: Approve or reject every join request (admin)
      description: An approval settles an invitation when it and the request match only each other.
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
              required: [decision, createdUntil]
              properties:
                decision: { type: string, enum: [approve, reject] }
                createdUntil:
                  type: string
                  format: date-time
                  description: createdAt of the newest request that the admin saw. Later ones stay.
      responses:
        '200':
          description: The number of decided requests
          content:
            application/json:
              schema:
                type: object
                required: [decidedCount]
                properties:
                  decidedCount: { type: integer }
  /me/join-requests:
    get:
      operationId: listMyJoinRequests
      summary: The caller's unanswered join requests, newest first
      tags: [Clubs]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of join requests
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnJoinRequestPage' }
  /club-invites/{code}:
    get:
      operationId: getClubInvite
      summary: Preview a personal invitation or a club's join code, without using it
      description: >-
        Errors: CLUB_INVITE_NOT_FOUND, and for non-members CLUB_INVITE_EXPIRED,
        CLUB_INVITE_REVOKED, CLUB_INVITE_USED.
      tags: [Clubs]
      security: []
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 40 } }
      responses:
        '200':
          description: The invite
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubInvite' }
  /club-invites/{code}/accept:
    post:
      operationId: acceptClubInvite
      summary: Join with a personal invitation, or ask to join with a club's join code
      description: The errors are those of getClubInvite.
      tags: [Clubs, Members]
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 40 } }
      responses:
        '200':
          description: The invite, with the caller's new membership state
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubInvite' }
components:
  schemas:
    ClubInvitation:
      type: object
      required: [id, listedName, memberNumber, code, inviteUrl, expiresAt, isExpired]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listedName: { type: string }
        memberNumber: { type: string, nullable: true }
        code: { type: string }
        inviteUrl: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        isExpired: { type: boolean }
    ClubInvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClubInvitation' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JoinRequest:
      type: object
      required: [id, player, city, createdAt, matchingInvitations]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        player: { $ref: '#/components/schemas/PlayerSummary' }
        city: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
        matchingInvitations:
          type: array
          items:
            type: object
            required: [id, listedName, memberNumber]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              listedName: { type: string }
              memberNumber: { type: string, nullable: true }
    JoinRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JoinRequest' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    OwnJoinRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            type: object
            required: [id, clubName, createdAt]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              clubName: { type: string }
              createdAt: { $ref: '#/components/schemas/Instant' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ClubInvite:
      type: object
      required: [kind, code, clubId, clubName, city, listedName, expiresAt, membership]
      properties:
        kind: { type: string, enum: [personal, club] }
        code: { type: string }
        clubId: { $ref: '#/components/schemas/Id' }
        clubName: { type: string }
        city: { type: string }
        listedName: { type: string, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true }
        membership: { type: string, enum: [none, requested, member] }
