# Generated from openapi/*.yaml by `npm run generate:openapi`. Do not edit.
openapi: 3.0.3
info:
  title: Volea API
  version: 1.0.0
  description: "JSON is camelCase and instants are ISO 8601 UTC. Lengths count
    Unicode code points. A list is `{ items, nextCursor }`. An error is RFC 9457
    problem JSON with a stable `code`. An operation's tags are its cache tags: a
    GET provides them and a write invalidates them. An operation needs a profile
    unless it is public or has `x-allows-new-account`."
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 while the database is reachable, and 503 otherwise.
      security: []
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                    enum:
                      - ok
  /me:
    delete:
      operationId: deleteAccount
      summary: Deletes the caller's account. Past matches keep an anonymous player.
      x-allows-new-account: true
      responses:
        '204':
          description: The account is deleted and its tokens are revoked.
        default:
          $ref: '#/components/responses/Problem'
    get:
      operationId: getMe
      tags:
        - Me
      x-allows-new-account: true
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
  /contact:
    get:
      operationId: getContact
      summary: How to reach the operator.
      responses:
        '200':
          description: The contact details.
          content:
            application/json:
              schema:
                type: object
                required:
                  - email
                properties:
                  email:
                    type: string
                    nullable: true
                    description: Null when CONTACT_EMAIL is not set.
        default:
          $ref: '#/components/responses/Problem'
  /auth/challenges:
    post:
      operationId: createChallenge
      summary: Starts a passkey ceremony. The challenge is single-use and expires
        after 5 minutes.
      description: 'Error codes: INVALID_RECOVERY_CODE, RATE_LIMITED.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - purpose
              properties:
                purpose:
                  type: string
                  enum:
                    - registration
                    - authentication
                recoveryCode:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: With `registration`, adds the passkey to the account that owns this
                    code. Case, spaces and hyphens are ignored.
      responses:
        '200':
          description: WebAuthn options for the platform's passkey API.
          content:
            application/json:
              schema:
                type: object
                required:
                  - challengeId
                  - options
                properties:
                  challengeId:
                    $ref: '#/components/schemas/Id'
                  options:
                    type: object
                    additionalProperties: true
        default:
          $ref: '#/components/responses/Problem'
  /auth/session:
    post:
      operationId: createSession
      summary: Verifies the passkey and signs in.
      description: 'Error codes: INVALID_CHALLENGE, INVALID_CREDENTIAL,
        INVALID_RECOVERY_CODE, ACCOUNT_SUSPENDED.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - challengeId
                - credential
              properties:
                challengeId:
                  $ref: '#/components/schemas/Id'
                credential:
                  type: object
                  required:
                    - id
                  additionalProperties: true
                  properties:
                    id:
                      type: string
                      minLength: 1
                      maxLength: 1400
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema:
                type: object
                required:
                  - token
                  - user
                properties:
                  token:
                    type: string
                  user:
                    $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteSession
      summary: Revokes the caller's token and closes its sockets.
      x-allows-new-account: true
      responses:
        '204':
          description: Signed out.
        default:
          $ref: '#/components/responses/Problem'
  /me/recovery-code:
    post:
      operationId: createRecoveryCode
      summary: Issues a recovery code that registers one new passkey, replacing any
        earlier code.
      tags:
        - Me
      x-allows-new-account: true
      responses:
        '201':
          description: The code. Only its hash is stored.
          content:
            application/json:
              schema:
                type: object
                required:
                  - recoveryCode
                properties:
                  recoveryCode:
                    type: string
                    example: K7M4Q-9XW2T-B3NHD-5RZ8E
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/slots:
    get:
      operationId: getDaySlots
      summary: Get the slots of every active court for one day. Members only.
      tags:
        - Bookings
        - Courts
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: day
          in: query
          description: Club-local date. Defaults to today.
          schema:
            type: string
            format: date
          allowReserved: true
      responses:
        '200':
          description: The slots of the day.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DaySlots'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/bookings-overview:
    get:
      operationId: getBookingsOverview
      summary: Get one day's bookings with member names, closures and occupancy.
        Admins only.
      tags:
        - Bookings
        - Courts
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: day
          in: query
          description: Club-local date. Defaults to today.
          schema:
            type: string
            format: date
          allowReserved: true
      responses:
        '200':
          description: The overview of the day.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingsOverview'
        default:
          $ref: '#/components/responses/Problem'
  /bookings:
    get:
      operationId: listBookings
      summary: List my bookings.
      tags:
        - Bookings
        - Matches
      parameters:
        - name: tab
          in: query
          description: '`upcoming` has the active bookings that have not ended, soonest
            first; `past` has the ended and the cancelled ones, latest first.'
          schema:
            type: string
            enum:
              - upcoming
              - past
            default: upcoming
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of bookings.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Booking'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createBooking
      summary: Book a slot.
      description: 403 `BOOKING_REQUIRES_MEMBERSHIP`. 409 `SLOT_TAKEN` with
        `alternatives` (FreeSlot items), `BOOKING_LIMIT_REACHED` with
        `bookings`, `COURT_CLOSED`. 422 `INVALID_SLOT`, `SLOT_STARTED`,
        `COURT_DISABLED`, `BOOKING_NOT_OPEN`.
      tags:
        - Bookings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - courtId
                - start
              properties:
                courtId:
                  $ref: '#/components/schemas/Id'
                start:
                  $ref: '#/components/schemas/Instant'
                memberId:
                  type: string
                  format: uuid
                  description: Books for this member instead of the caller. Admins only.
      responses:
        '201':
          description: The booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Problem'
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel my booking until `cancelUntil`, or as an admin any booking until
        it ends.
      description: 409 `CANCELLATION_CLOSED`. 422 `CANCELLATION_REASON_REQUIRED`.
      tags:
        - Bookings
        - Matches
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  maxLength: 300
                  description: Required to cancel as an admin. The member reads it.
      responses:
        '200':
          description: The cancelled booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/Id'
  /cities:
    get:
      operationId: listCities
      summary: Suggests cities for typed text, which may be "city, region" or "city,
        country".
      description: Cities in `timeZone` come first, then exact matches, then the
        largest. Saving the text without a `cityId` resolves to the first item
        that has `isExactMatch`.
      x-allows-new-account: true
      parameters:
        - name: query
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 120
          allowReserved: true
        - name: timeZone
          in: query
          schema:
            $ref: '#/components/schemas/TimeZoneName'
          allowReserved: true
      responses:
        '200':
          description: At most 8 suggestions, named in the caller's locale. There is no
            second page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/City'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/invitations:
    get:
      operationId: listClubInvitations
      summary: A club's pending invitations, by name (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: name
          in: query
          schema:
            type: string
            maxLength: 120
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of invitations
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubInvitationPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createClubInvitation
      summary: Create a personal single-use invitation, valid for 30 days (admin)
      description: 'Errors: ALREADY_INVITED, ALREADY_MEMBER.'
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - name
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                memberNumber:
                  type: string
                  maxLength: 40
                  default: ''
      responses:
        '201':
          description: The invitation
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubInvitation'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/invitations/{invitationId}:
    get:
      operationId: getClubInvitation
      summary: One pending invitation (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: invitationId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The invitation
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubInvitation'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: revokeClubInvitation
      summary: Revoke a pending invitation (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: invitationId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '204':
          description: Revoked
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/invitations/{invitationId}/renew:
    post:
      operationId: renewClubInvitation
      summary: Make an invitation valid for 30 days from now, with the same code (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: invitationId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The invitation
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubInvitation'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/invitation-renewals:
    post:
      operationId: renewExpiredClubInvitations
      summary: Renew every expired invitation (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The number of renewed invitations
          content:
            application/json:
              schema:
                type: object
                required:
                  - renewedCount
                properties:
                  renewedCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/join-requests:
    get:
      operationId: listJoinRequests
      summary: A club's join requests, newest first (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: name
          in: query
          schema:
            type: string
            maxLength: 120
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of join requests
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinRequestPage'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/join-requests/{requestId}/decision:
    post:
      operationId: decideJoinRequest
      summary: Approve or reject one join request (admin)
      description: 'Errors: INVITATION_NOT_MATCHING.'
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: requestId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - decision
              properties:
                decision:
                  type: string
                  enum:
                    - approve
                    - reject
                invitationId:
                  type: string
                  format: uuid
                  nullable: true
                  description: The matching invitation that an approval settles, or null for none.
                    Defaults to the only matching invitation.
      responses:
        '204':
          description: Decided
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/join-request-decisions:
    post:
      operationId: decideAllJoinRequests
      summary: Approve or reject every join request (admin)
      description: An approval settles an invitation when it and the request match
        only each other.
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - decision
                - createdUntil
              properties:
                decision:
                  type: string
                  enum:
                    - approve
                    - reject
                createdUntil:
                  type: string
                  format: date-time
                  description: createdAt of the newest request that the admin saw. Later ones
                    stay.
      responses:
        '200':
          description: The number of decided requests
          content:
            application/json:
              schema:
                type: object
                required:
                  - decidedCount
                properties:
                  decidedCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
  /me/join-requests:
    get:
      operationId: listMyJoinRequests
      summary: The caller's unanswered join requests, newest first
      tags:
        - Clubs
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of join requests
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnJoinRequestPage'
        default:
          $ref: '#/components/responses/Problem'
  /club-invites/{code}:
    get:
      operationId: getClubInvite
      summary: Preview a personal invitation or a club's join code, without using it
      description: 'Errors: CLUB_INVITE_NOT_FOUND, and for non-members
        CLUB_INVITE_EXPIRED, CLUB_INVITE_REVOKED, CLUB_INVITE_USED.'
      tags:
        - Clubs
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
      responses:
        '200':
          description: The invite
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubInvite'
        default:
          $ref: '#/components/responses/Problem'
  /club-invites/{code}/accept:
    post:
      operationId: acceptClubInvite
      summary: Join with a personal invitation, or ask to join with a club's join code
      description: The errors are those of getClubInvite.
      tags:
        - Clubs
        - Members
      parameters:
        - name: code
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
      responses:
        '200':
          description: The invite, with the caller's new membership state
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubInvite'
        default:
          $ref: '#/components/responses/Problem'
  /club-requests:
    get:
      operationId: listClubRequests
      summary: The caller's requests for club access, newest first
      tags:
        - Clubs
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubRequestPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createClubRequest
      summary: Ask the operator for a club to administer
      description: 'Errors: CLUB_REQUEST_PENDING, INVALID_CONTACT_DETAILS.'
      tags:
        - Clubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - clubName
                - city
                - role
                - contactDetails
              properties:
                clubName:
                  type: string
                  minLength: 1
                  maxLength: 120
                city:
                  type: string
                  minLength: 1
                  maxLength: 120
                cityId:
                  $ref: '#/components/schemas/NullableCityId'
                role:
                  type: string
                  minLength: 1
                  maxLength: 120
                contactDetails:
                  type: string
                  minLength: 1
                  maxLength: 120
                  description: An email address or a phone number
                message:
                  type: string
                  maxLength: 2000
                  default: ''
      responses:
        '201':
          description: The pending request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubRequest'
        default:
          $ref: '#/components/responses/Problem'
  /clubs:
    get:
      operationId: listClubs
      summary: The caller's clubs, by name
      tags:
        - Clubs
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of clubs
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubPage'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}:
    get:
      operationId: getClub
      summary: A club, for its members
      tags:
        - Clubs
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The club
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateClub
      summary: Change a club's name, address or pin (admin)
      description: lat and lon are given together.
      tags:
        - Clubs
        - Events
        - Bookings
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
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                address:
                  type: string
                  maxLength: 120
                lat:
                  type: number
                  minimum: -90
                  maximum: 90
                lon:
                  type: number
                  minimum: -180
                  maximum: 180
      responses:
        '200':
          description: The updated club
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/dashboard:
    get:
      operationId: getClubDashboard
      summary: A club's registration counts and join code (admin)
      tags:
        - Clubs
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The dashboard
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubDashboard'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/join-code:
    post:
      operationId: replaceJoinCode
      summary: Replace a club's join code, which invalidates the previous one (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The dashboard, with the new code
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubDashboard'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/comments:
    get:
      operationId: listComments
      summary: A match's comments, newest first.
      description: 'Error codes: COMMENTS_NOT_ALLOWED.'
      tags:
        - Comments
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of comments.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createComment
      description: 'Error codes: COMMENTS_NOT_ALLOWED.'
      tags:
        - Comments
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - text
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 300
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
        default:
          $ref: '#/components/responses/Problem'
  /comments/{id}:
    delete:
      operationId: deleteComment
      summary: Deletes one of the caller's comments.
      tags:
        - Comments
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The comment is deleted.
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/courts:
    get:
      operationId: listCourts
      summary: List the courts of a club, disabled ones included. Members only.
      tags:
        - Courts
      responses:
        '200':
          description: Every court, in one page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Court'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/Id'
    post:
      operationId: createCourt
      summary: Add a court. Admins only.
      description: 422 `INVALID_OPENING_HOURS`, `COURT_LIMIT_REACHED`.
      tags:
        - Courts
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/CourtFields'
                - type: object
                  required:
                    - name
                    - surface
                    - openFrom
                    - openTo
                    - slotMinutes
      responses:
        '201':
          description: The court.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Court'
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/Id'
  /courts/{id}:
    patch:
      operationId: updateCourt
      summary: Edit, disable or enable a court. Its bookings stay. Admins only.
      description: 422 `INVALID_OPENING_HOURS`.
      tags:
        - Courts
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CourtFields'
      responses:
        '200':
          description: The court.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Court'
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/Id'
  /clubs/{id}/court-preview:
    get:
      operationId: previewCourt
      summary: Preview the slots of unsaved court settings. Admins only.
      tags:
        - Bookings
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: courtId
          in: query
          description: The court that is being edited.
          schema:
            $ref: '#/components/schemas/Id'
          allowReserved: true
        - name: openFrom
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/OpeningTime'
          allowReserved: true
        - name: openTo
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/OpeningTime'
          allowReserved: true
        - name: slotMinutes
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/SlotMinutes'
          allowReserved: true
        - name: active
          in: query
          schema:
            type: boolean
            default: true
          allowReserved: true
      responses:
        '200':
          description: The slots of one day.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourtPreview'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/closures:
    get:
      operationId: listClosures
      summary: List the closures that have not ended, soonest first. Admins only.
      tags:
        - Courts
      responses:
        '200':
          description: Every such closure, in one page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Closure'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/Id'
    post:
      operationId: createClosure
      summary: Close courts, cancel the future bookings in the way and notify their
        members. Admins only.
      description: 422 `INVALID_CLOSURE_PERIOD` with `reason`, `CLOSURE_LIMIT_REACHED`.
      tags:
        - Courts
        - Bookings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClosureInput'
      responses:
        '201':
          description: The closure, with its first period.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Closure'
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/Id'
  /clubs/{id}/closures/preview:
    post:
      operationId: previewClosure
      summary: Count the bookings that a closure would cancel. Stores nothing. Admins
        only.
      description: 422 `INVALID_CLOSURE_PERIOD` with `reason`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClosureInput'
      responses:
        '200':
          description: The effect of the closure.
          content:
            application/json:
              schema:
                type: object
                required:
                  - affectedBookingCount
                properties:
                  affectedBookingCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/Id'
  /closures/{id}:
    delete:
      operationId: deleteClosure
      summary: Reopen the courts of a closure. Admins only.
      tags:
        - Courts
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: periodId
          in: query
          description: Reopens only this week of a weekly closure.
          schema:
            $ref: '#/components/schemas/Id'
          allowReserved: true
      responses:
        '204':
          description: The courts are open again.
        default:
          $ref: '#/components/responses/Problem'
  /events:
    get:
      operationId: listEvents
      summary: Lists upcoming and running events around a point, by start time.
      description: A cancelled event is listed only for the players who saved it. The
        list is empty when neither the request nor the profile has coordinates,
        unless `saved` is true.
      tags:
        - Events
      parameters:
        - name: lat
          in: query
          description: Goes with `lon`. Defaults to the profile's coordinates.
          schema:
            type: number
            minimum: -90
            maximum: 90
          allowReserved: true
        - name: lon
          in: query
          schema:
            type: number
            minimum: -180
            maximum: 180
          allowReserved: true
        - name: km
          in: query
          description: Defaults to the profile's radius.
          schema:
            type: number
            minimum: 1
            maximum: 200
          allowReserved: true
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/EventKind'
          allowReserved: true
        - name: dates
          in: query
          schema:
            type: string
            enum:
              - weekend
              - next30Days
          allowReserved: true
        - name: query
          in: query
          description: Words to find in the title, the description or the club's name.
          allowReserved: true
          schema:
            type: string
            maxLength: 120
        - name: saved
          in: query
          description: Only the caller's saved events, at any distance.
          schema:
            type: boolean
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPage'
        default:
          $ref: '#/components/responses/Problem'
  /nearest-event:
    get:
      operationId: getNearestEvent
      summary: Locates the nearest event that matches the filters, up to 1,000 km away.
      tags:
        - Events
      parameters:
        - name: lat
          in: query
          description: Goes with `lon`. Defaults to the profile's coordinates.
          schema:
            type: number
            minimum: -90
            maximum: 90
          allowReserved: true
        - name: lon
          in: query
          schema:
            type: number
            minimum: -180
            maximum: 180
          allowReserved: true
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/EventKind'
          allowReserved: true
        - name: dates
          in: query
          schema:
            type: string
            enum:
              - weekend
              - next30Days
          allowReserved: true
        - name: query
          in: query
          description: Words to find in the title, the description or the club's name.
          allowReserved: true
          schema:
            type: string
            maxLength: 120
      responses:
        '200':
          description: The event's location, or null when there is none.
          content:
            application/json:
              schema:
                type: object
                required:
                  - location
                properties:
                  location:
                    type: object
                    nullable: true
                    required:
                      - city
                      - lat
                      - lon
                      - distanceKm
                    properties:
                      city:
                        type: string
                      lat:
                        type: number
                      lon:
                        type: number
                      distanceKm:
                        type: number
        default:
          $ref: '#/components/responses/Problem'
  /event-map:
    get:
      operationId: getEventMap
      summary: Returns the first 200 matching events and the nearest 100 clubs.
      tags:
        - Events
        - Clubs
      parameters:
        - name: lat
          in: query
          description: Goes with `lon`. Defaults to the profile's coordinates.
          schema:
            type: number
            minimum: -90
            maximum: 90
          allowReserved: true
        - name: lon
          in: query
          schema:
            type: number
            minimum: -180
            maximum: 180
          allowReserved: true
        - name: km
          in: query
          description: Defaults to the profile's radius.
          schema:
            type: number
            minimum: 1
            maximum: 200
          allowReserved: true
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/EventKind'
          allowReserved: true
        - name: dates
          in: query
          schema:
            type: string
            enum:
              - weekend
              - next30Days
          allowReserved: true
        - name: query
          in: query
          description: Words to find in the title, the description or the club's name.
          allowReserved: true
          schema:
            type: string
            maxLength: 120
        - name: saved
          in: query
          description: Only the caller's saved events, at any distance.
          schema:
            type: boolean
          allowReserved: true
      responses:
        '200':
          description: The events and clubs to show as pins.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventMap'
        default:
          $ref: '#/components/responses/Problem'
  /events/{id}:
    get:
      operationId: getEvent
      summary: Returns an event with the friends who saved it and the club's other
        events.
      tags:
        - Events
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
        default:
          $ref: '#/components/responses/Problem'
    put:
      operationId: updateEvent
      summary: Replaces an event's fields and notifies the players who saved it.
        Admins only.
      description: Fails as `createEvent` does, or with 409 `EVENT_CANCELLED` or
        `EVENT_ENDED`.
      tags:
        - Events
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInput'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
        default:
          $ref: '#/components/responses/Problem'
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      summary: Cancels an event and notifies the players who saved it. Admins only.
      description: Fails with 409 `EVENT_CANCELLED` or `EVENT_ENDED`.
      tags:
        - Events
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
        default:
          $ref: '#/components/responses/Problem'
  /events/{id}/save:
    put:
      operationId: saveEvent
      summary: Saves an event for the caller.
      description: Fails with 409 `EVENT_CANCELLED` or `EVENT_ENDED`.
      tags:
        - Events
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: unsaveEvent
      summary: Removes an event from the caller's saved events.
      tags:
        - Events
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
        default:
          $ref: '#/components/responses/Problem'
  /events/{id}/calendar-link:
    post:
      operationId: createEventCalendarLink
      summary: Creates a short-lived URL that serves the event as `text/calendar`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The URL to open.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarLink'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/events:
    get:
      operationId: listClubEvents
      summary: Lists a club's upcoming events by start time, or its past events latest
        first.
      description: Admins also get the cancelled events.
      tags:
        - Events
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: period
          in: query
          schema:
            type: string
            enum:
              - upcoming
              - past
            default: upcoming
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubEventPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createEvent
      summary: Posts an event. Admins only.
      description: 'Fails with 422 and the `field` at fault: `EVENT_TITLE_REQUIRED`,
        `EVENT_START_IN_PAST`, `EVENT_END_BEFORE_START`, `EVENT_TOO_FAR_AHEAD`,
        `INVALID_SIGNUP_URL` or `INCOMPLETE_COORDINATES`.'
      tags:
        - Events
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInput'
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
        default:
          $ref: '#/components/responses/Problem'
  /feed:
    get:
      operationId: listFeedItems
      summary: Friends' validated results, upcoming matches and trophies, newest first.
      tags:
        - Friends
        - Comments
        - Results
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the feed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
        default:
          $ref: '#/components/responses/Problem'
  /friends:
    get:
      operationId: listFriends
      summary: The caller's friends, by name.
      tags:
        - Friends
      parameters:
        - name: name
          in: query
          schema:
            type: string
            maxLength: 120
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of friends.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendPage'
        default:
          $ref: '#/components/responses/Problem'
  /friend-requests:
    get:
      operationId: listFriendRequests
      summary: Received requests, then sent ones, each newest first.
      tags:
        - Friends
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the other players.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendPage'
        default:
          $ref: '#/components/responses/Problem'
  /friend-suggestions:
    get:
      operationId: listFriendSuggestions
      summary: Up to 10 recent opponents with no friendship or request.
      tags:
        - Friends
      responses:
        '200':
          description: The players, most recent first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendList'
        default:
          $ref: '#/components/responses/Problem'
  /friend-candidates:
    get:
      operationId: listFriendCandidates
      summary: A name search of all players, nearest first.
      tags:
        - Friends
      parameters:
        - name: name
          in: query
          required: true
          schema:
            type: string
            maxLength: 120
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendPage'
        default:
          $ref: '#/components/responses/Problem'
  /friends/{userId}:
    put:
      operationId: addFriend
      summary: Sends a friend request, or accepts the other player's.
      description: 'Error codes: PLAYER_NOT_FOUND, CANNOT_TARGET_SELF,
        DAILY_FRIEND_REQUEST_LIMIT_REACHED.'
      tags:
        - Friends
        - Players
        - Matches
        - Events
        - Notifications
      responses:
        '200':
          description: The friendship after the call.
          content:
            application/json:
              schema:
                type: object
                required:
                  - friendship
                properties:
                  friendship:
                    type: string
                    enum:
                      - sent
                      - accepted
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeFriend
      summary: Ends a friendship, or declines or withdraws a request.
      tags:
        - Friends
        - Players
        - Matches
        - Events
        - Notifications
      responses:
        '204':
          description: The players have no friendship or request.
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/UserId'
  /friends/{userId}/accept:
    post:
      operationId: acceptFriendRequest
      summary: Accepts a request, and never sends one.
      description: 'Error codes: PLAYER_NOT_FOUND, NO_FRIEND_REQUEST.'
      tags:
        - Friends
        - Players
        - Matches
        - Events
        - Notifications
      responses:
        '204':
          description: The players are friends.
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/UserId'
  /home:
    get:
      operationId: getHome
      summary: Every section of the Home screen.
      tags:
        - Me
        - Matches
        - Results
        - Events
        - Friends
        - Comments
        - Notifications
      responses:
        '200':
          description: The sections.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
        default:
          $ref: '#/components/responses/Problem'
  /invites/{code}:
    get:
      operationId: getMatchInvite
      summary: Preview a match invite
      description: 'Never consumes the code. Errors: INVITE_NOT_FOUND, INVITE_EXPIRED,
        INVITE_CANCELLED, INVITE_ALREADY_USED, OWN_INVITE. The error has
        `matchId` when the caller plays the match.'
      tags:
        - Matches
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/TypedInviteCode'
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchInvite'
        default:
          $ref: '#/components/responses/Problem'
  /invites/{code}/accept:
    post:
      operationId: acceptMatchInvite
      summary: Accept a match invite
      description: The first player to accept becomes the opponent. The errors are the
        preview's.
      tags:
        - Matches
      parameters:
        - name: code
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/TypedInviteCode'
      responses:
        '200':
          description: The accepted match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /codes/{code}:
    get:
      operationId: resolveInviteCode
      summary: Tell whether a code belongs to a match or a club
      description: 'Errors: INVITE_NOT_FOUND.'
      x-allows-new-account: true
      parameters:
        - name: code
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/TypedInviteCode'
      responses:
        '200':
          description: The kind and the normalized code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResolvedInviteCode'
        default:
          $ref: '#/components/responses/Problem'
  /matches:
    get:
      operationId: listMatches
      summary: List my matches
      description: Invitations and upcoming matches come soonest first, past matches
        latest first.
      tags:
        - Matches
      parameters:
        - name: tab
          in: query
          schema:
            type: string
            enum:
              - invitations
              - upcoming
              - past
            default: upcoming
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of matches.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: scheduleMatch
      summary: Send an invitation
      description: 'With `opponentId` the invitation is direct. Without it the match
        gets an invite link, and `isOpen` also offers it to nearby players of my
        level. `courtId` books the slot that starts at `scheduledAt` in the same
        transaction. A repeated `Idempotency-Key` returns the match that it
        first created. Errors: INVALID_MATCH_TIME, CANNOT_INVITE_SELF,
        PLAYER_NOT_FOUND, LOCATION_REQUIRED, INVITATION_LIMIT_REACHED,
        DAILY_INVITATION_LIMIT_REACHED, and those of `POST /bookings`.'
      tags:
        - Matches
        - Bookings
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMatch'
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}:
    get:
      operationId: getMatch
      summary: Get a match
      tags:
        - Matches
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The match, with the fields that the caller may see.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/accept:
    post:
      operationId: acceptMatch
      summary: Accept an invitation or an open match
      description: 'Errors: INVALID_MATCH_STATE, OPEN_MATCH_TAKEN.'
      tags:
        - Matches
        - Bookings
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/decline:
    post:
      operationId: declineMatch
      summary: Decline an invitation
      description: 'Errors: INVALID_MATCH_STATE.'
      tags:
        - Matches
        - Bookings
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/cancel:
    post:
      operationId: cancelMatch
      summary: Withdraw my invitation or cancel an upcoming match
      description: 'Errors: INVALID_MATCH_STATE.'
      tags:
        - Matches
        - Bookings
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/proposals:
    post:
      operationId: createProposal
      summary: Propose another time or place
      description: 'Replaces any pending proposal. Errors: INVALID_MATCH_STATE,
        INVALID_MATCH_TIME, PROPOSAL_UNCHANGED, DAILY_PROPOSAL_LIMIT_REACHED.'
      tags:
        - Matches
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProposal'
      responses:
        '200':
          description: The match with its pending proposal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/proposals/{proposalId}/accept:
    post:
      operationId: acceptProposal
      summary: Accept a proposal
      description: 'Also accepts an unanswered invitation. Errors:
        INVALID_MATCH_STATE, PROPOSAL_CHANGED.'
      tags:
        - Matches
        - Bookings
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: proposalId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/proposals/{proposalId}/decline:
    post:
      operationId: declineProposal
      summary: Decline a proposal
      description: 'Errors: INVALID_MATCH_STATE, PROPOSAL_CHANGED.'
      tags:
        - Matches
        - Bookings
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: proposalId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/proposals/{proposalId}/withdraw:
    post:
      operationId: withdrawProposal
      summary: Withdraw my proposal
      description: 'Errors: INVALID_MATCH_STATE, PROPOSAL_CHANGED.'
      tags:
        - Matches
        - Bookings
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: proposalId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/courts:
    get:
      operationId: listAddableCourts
      summary: List the courts that I can add to my match
      description: Empty unless I created the match, and it is in the future and has
        no booking.
      tags:
        - Matches
        - Bookings
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: My bookings that cover `scheduledAt`, or else the free slots that
            start then.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourtOptionList'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: addMatchCourt
      summary: Book a court for my match, or link one of my bookings to it
      description: 'Errors: INVALID_MATCH_STATE, and those of `POST /bookings`.'
      tags:
        - Matches
        - Bookings
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMatchCourt'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/calendar-links:
    post:
      operationId: createMatchCalendarLink
      summary: Create a short-lived calendar URL for my upcoming match
      description: 'Errors: INVALID_MATCH_STATE.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The URL of the calendar file.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarLink'
        default:
          $ref: '#/components/responses/Problem'
  /open-matches:
    get:
      operationId: listOpenMatches
      summary: List the open matches that I may accept
      tags:
        - Matches
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of open matches within my radius, soonest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
        default:
          $ref: '#/components/responses/Problem'
  /match-suggestions:
    get:
      operationId: getMatchSuggestions
      summary: Get the times, place and format that pre-fill an invitation
      tags:
        - Matches
        - Bookings
        - Me
      parameters:
        - name: opponentId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
          allowReserved: true
      responses:
        '200':
          description: The suggestions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchSuggestions'
        default:
          $ref: '#/components/responses/Problem'
  /match-opponents:
    get:
      operationId: listMatchOpponents
      summary: List players to invite
      description: Recent opponents, then friends and nearby players; with `name`, a
        name search.
      tags:
        - Players
      parameters:
        - name: name
          in: query
          allowReserved: true
          schema:
            type: string
            maxLength: 120
      responses:
        '200':
          description: The players.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchOpponentList'
        default:
          $ref: '#/components/responses/Problem'
  /match-courts:
    get:
      operationId: listMatchCourts
      summary: List the free court nearest to a time at each of my clubs
      tags:
        - Bookings
      parameters:
        - name: scheduledAt
          in: query
          required: true
          allowReserved: true
          schema:
            $ref: '#/components/schemas/Instant'
      responses:
        '200':
          description: Free slots that start within an hour of `scheduledAt`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourtOptionList'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/member-imports/preview:
    post:
      operationId: previewMemberImport
      summary: Classify the rows of a member list, and store nothing (admin)
      description: 'The list is a CSV or .xlsx file, or pasted text, of at most 2 MB,
        20 MB unpacked and 5,000 rows. Errors: MEMBER_LIST_TOO_LARGE,
        MEMBER_LIST_TOO_MANY_ROWS, MEMBER_LIST_UNSUPPORTED, MEMBER_LIST_EMPTY,
        MEMBER_LIST_UNCLOSED_QUOTE (with rowNumber), MEMBER_LIST_NO_NAME_COLUMN,
        MEMBER_LIST_PARTIAL_NAMES and MEMBER_LIST_REPEATED_COLUMN (with
        heading).'
      tags: []
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - text
              properties:
                text:
                  type: string
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: The rows, in the list's order
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberImportPreview'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/member-imports:
    post:
      operationId: importMembers
      summary: Add the selected players and invite the other rows, in one transaction
        (admin)
      description: 'Takes the previewed list again, because the server keeps no copy
        of it. Errors: those of previewMemberImport, and
        INVALID_IMPORT_SELECTION (with rowNumber).'
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - text
                - selections
              properties:
                text:
                  type: string
                selections:
                  type: array
                  maxItems: 5000
                  items:
                    $ref: '#/components/schemas/MemberImportSelection'
          multipart/form-data:
            schema:
              type: object
              required:
                - file
                - selections
              properties:
                file:
                  type: string
                  format: binary
                selections:
                  type: array
                  maxItems: 5000
                  items:
                    $ref: '#/components/schemas/MemberImportSelection'
      responses:
        '200':
          description: The outcome
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberImportResult'
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/members:
    get:
      operationId: listMembers
      summary: A club's members, by name (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: name
          in: query
          description: Matches the player's name, the listed name and the member number
          schema:
            type: string
            maxLength: 120
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: addMembers
      summary: Add registered players (admin)
      description: 'Current members are skipped. Errors: PLAYER_NOT_FOUND,
        PLAYER_LEFT_CLUB.'
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - userIds
              properties:
                userIds:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The number of new members
          content:
            application/json:
              schema:
                type: object
                required:
                  - addedCount
                properties:
                  addedCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/members/{userId}:
    get:
      operationId: getMember
      summary: One member (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: The member
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateMember
      summary: Set or clear a member number (admin)
      description: 'Errors: MEMBER_NUMBER_TAKEN, MEMBER_NUMBER_INVITED.'
      tags:
        - Members
        - Clubs
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - memberNumber
              properties:
                memberNumber:
                  type: string
                  maxLength: 40
      responses:
        '200':
          description: The updated member
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: removeMember
      summary: Remove a member (admin), or leave the club when userId is the caller
      description: "Cancels the member's future bookings at the club. Errors:
        MEMBER_IS_ADMIN."
      tags:
        - Members
        - Clubs
        - Bookings
        - Matches
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '204':
          description: Removed
        default:
          $ref: '#/components/responses/Problem'
  /clubs/{id}/member-candidates:
    get:
      operationId: listMemberCandidates
      summary: Registered players by name, nearest to the club first (admin)
      tags:
        - Members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: name
          in: query
          required: true
          schema:
            type: string
            maxLength: 120
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberCandidatePage'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/CsvFile'
        default:
          $ref: '#/components/responses/Problem'
  /notifications:
    get:
      operationId: listNotifications
      summary: The inbox, newest first, in the caller's locale and time zone.
      tags:
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Notification'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /notifications/unread-counts:
    get:
      operationId: getUnreadCounts
      tags:
        - Notifications
      responses:
        '200':
          description: The badges. Only the 100 newest unread notifications are counted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCounts'
        default:
          $ref: '#/components/responses/Problem'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks notifications as read; all of them when the body has no filter.
      tags:
        - Notifications
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids:
                  type: array
                  maxItems: 100
                  items:
                    $ref: '#/components/schemas/Id'
                tab:
                  $ref: '#/components/schemas/NotificationTab'
      responses:
        '204':
          description: Marked.
        default:
          $ref: '#/components/responses/Problem'
  /players:
    get:
      operationId: listPlayers
      summary: Finds opponents, nearest first, then most recently active.
      description: '`name` searches every player and ignores the other filters.
        Without it, a caller with no coordinates gets LOCATION_REQUIRED.'
      tags:
        - Players
        - Matches
      parameters:
        - name: level
          in: query
          description: Defaults to the caller's level.
          schema:
            $ref: '#/components/schemas/Level'
          allowReserved: true
        - name: includeAdjacentLevels
          in: query
          schema:
            type: boolean
            default: false
          allowReserved: true
        - name: km
          in: query
          description: The search covers the smaller of this and the caller's `radiusKm`.
          schema:
            $ref: '#/components/schemas/SearchRadiusKm'
          allowReserved: true
        - name: overlap
          in: query
          description: Only players who share at least 60 minutes of one day with the
            caller.
          schema:
            type: boolean
            default: false
          allowReserved: true
        - name: name
          in: query
          schema:
            type: string
            maxLength: 120
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/PlayerListItem'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /players/{id}:
    get:
      operationId: getPlayer
      description: 'Error codes: PLAYER_NOT_FOUND, also for a blocked, suspended or
        deleted player.'
      tags:
        - Players
        - Friends
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The player's public profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Player'
        default:
          $ref: '#/components/responses/Problem'
  /prizes:
    get:
      operationId: listPrizes
      summary: The prizes on offer by `pointsRequired`, then retired ones that the
        caller unlocked.
      tags:
        - Trophies
      responses:
        '200':
          description: The prizes.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Prize'
        default:
          $ref: '#/components/responses/Problem'
  /me/profile:
    put:
      operationId: updateProfile
      summary: Saves the profile. An unknown city is saved without coordinates.
      description: 'Error codes: INVALID_AVAILABILITY with `blockIndex`, UNKNOWN_CITY
        for a `cityId`.'
      tags:
        - Me
        - Players
        - Matches
        - Results
        - Events
      x-allows-new-account: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - displayName
                - city
                - timeZone
                - radiusKm
                - racquet
                - surface
                - level
                - availability
              properties:
                displayName:
                  type: string
                  minLength: 1
                  maxLength: 40
                description:
                  type: string
                  maxLength: 500
                  default: ''
                city:
                  type: string
                  minLength: 1
                  maxLength: 120
                cityId:
                  $ref: '#/components/schemas/NullableCityId'
                timeZone:
                  $ref: '#/components/schemas/TimeZoneName'
                radiusKm:
                  $ref: '#/components/schemas/SearchRadiusKm'
                racquet:
                  $ref: '#/components/schemas/Racquet'
                surface:
                  $ref: '#/components/schemas/PreferredSurface'
                level:
                  $ref: '#/components/schemas/Level'
                availability:
                  type: array
                  maxItems: 28
                  items:
                    $ref: '#/components/schemas/AvailabilityBlock'
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
  /me/settings:
    patch:
      operationId: updateSettings
      tags:
        - Me
        - Players
        - Matches
        - Results
        - Events
        - Notifications
      x-allows-new-account: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                locale:
                  $ref: '#/components/schemas/Locale'
                radiusKm:
                  $ref: '#/components/schemas/SearchRadiusKm'
                mutedNotificationCategories:
                  type: array
                  maxItems: 12
                  uniqueItems: true
                  items:
                    $ref: '#/components/schemas/NotificationCategory'
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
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
              required:
                - pushToken
              properties:
                pushToken:
                  type: string
                  nullable: true
                  maxLength: 4096
      responses:
        '204':
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
  /ranking:
    get:
      operationId: listRanking
      summary: Players by points, then wins. Players with equal points and wins share
        a rank.
      description: Scope `radius` answers 422 LOCATION_REQUIRED to a caller with no
        coordinates.
      tags:
        - Results
        - Me
      parameters:
        - name: scope
          in: query
          schema:
            type: string
            enum:
              - all
              - level
              - radius
            default: all
          allowReserved: true
        - name: start
          in: query
          description: With `me` and no cursor, the page starts two rows above the caller's.
          schema:
            type: string
            enum:
              - top
              - me
            default: top
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the ranking, and the caller's own entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RankingPage'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/result:
    post:
      operationId: submitResult
      summary: Submits the score of a played or disputed match, which starts the
        opponent's 72 h.
      description: '422 INVALID_SCORE has `setIndex` and `reason`: invalidGames,
        missingTiebreak, unexpectedTiebreak, wrongTiebreakWinner,
        invalidTiebreak, setAfterDecider or incompleteMatch. 409 is
        INVALID_MATCH_STATE or OPERATOR_REQUIRED.'
      tags:
        - Matches
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - sets
              properties:
                sets:
                  $ref: '#/components/schemas/Score'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
    put:
      operationId: editResult
      summary: Replaces the caller's own pending score. The opponent's 72 h start again.
      tags:
        - Matches
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - sets
              properties:
                sets:
                  $ref: '#/components/schemas/Score'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/validate:
    post:
      operationId: validateResult
      summary: Confirms or disputes the score that the opponent submitted.
      description: 409 RESULT_CHANGED when `resultVersion` is not the current one; 403
        OWN_RESULT for the submitter.
      tags:
        - Matches
        - Results
        - Trophies
        - Me
        - Players
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - decision
                - resultVersion
              properties:
                decision:
                  type: string
                  enum:
                    - confirm
                    - dispute
                resultVersion:
                  type: integer
                  minimum: 0
                reason:
                  type: string
                  maxLength: 300
                  description: Required for a dispute.
                sets:
                  description: The corrected score. A dispute without it says that the match was
                    not played.
                  allOf:
                    - $ref: '#/components/schemas/Score'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /matches/{id}/not-played:
    post:
      operationId: reportNotPlayed
      summary: Says that the match was not played or not finished.
      description: The match is cancelled when both players say so, or no result
        follows in 72 h.
      tags:
        - Matches
        - Notifications
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/Problem'
  /results:
    get:
      operationId: listResults
      summary: The caller's validated matches, latest first.
      tags:
        - Results
      parameters:
        - name: opponentId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
          allowReserved: true
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of results.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/PlayerResult'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /opponents:
    get:
      operationId: listOpponents
      summary: The caller's opponents in validated matches, most frequent first.
      tags:
        - Results
      parameters:
        - name: name
          in: query
          allowReserved: true
          schema:
            type: string
            maxLength: 120
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of opponents.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/OpponentRecord'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /blocks:
    get:
      operationId: listBlockedPlayers
      summary: The players whom the caller has blocked, latest first.
      tags:
        - Friends
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedPlayerPage'
        default:
          $ref: '#/components/responses/Problem'
  /blocks/{userId}:
    put:
      operationId: blockPlayer
      summary: Hides two players from each other, ends their friendship and cancels
        their future matches.
      description: 'Error codes: PLAYER_NOT_FOUND, CANNOT_TARGET_SELF.'
      tags:
        - Friends
        - Players
        - Matches
        - Results
        - Bookings
        - Events
        - Comments
        - Notifications
      responses:
        '204':
          description: The player is blocked.
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/UserId'
    delete:
      operationId: unblockPlayer
      tags:
        - Friends
        - Players
        - Matches
        - Results
        - Bookings
        - Events
        - Comments
        - Notifications
      responses:
        '204':
          description: The caller no longer blocks the player.
        default:
          $ref: '#/components/responses/Problem'
      parameters:
        - $ref: '#/components/parameters/UserId'
  /reports:
    post:
      operationId: createReport
      summary: Reports a player, comment or event to the operator.
      description: 'Error codes: NOT_FOUND, PLAYER_NOT_FOUND, CANNOT_TARGET_SELF.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - subjectType
                - subjectId
                - reason
              properties:
                subjectType:
                  type: string
                  enum:
                    - player
                    - comment
                    - event
                subjectId:
                  $ref: '#/components/schemas/Id'
                reason:
                  type: string
                  enum:
                    - harassment
                    - offensive
                    - spam
                    - fake
                    - other
                details:
                  type: string
                  maxLength: 300
                  default: ''
      responses:
        '204':
          description: The report is stored.
        default:
          $ref: '#/components/responses/Problem'
  /players/{id}/stats:
    get:
      operationId: getPlayerStats
      summary: A player's statistics over their validated matches.
      tags:
        - Results
        - Me
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerStats'
        default:
          $ref: '#/components/responses/Problem'
  /players/{id}/trophies:
    get:
      operationId: listPlayerTrophies
      summary: Every trophy, with the player's progress.
      tags:
        - Trophies
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The seven trophies.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Trophy'
        default:
          $ref: '#/components/responses/Problem'
  /me/trophies/seen:
    post:
      operationId: markTrophiesSeen
      summary: Clears `isNew` of the given trophies, on every device of the caller.
      tags:
        - Trophies
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - codes
              properties:
                codes:
                  type: array
                  maxItems: 7
                  items:
                    $ref: '#/components/schemas/TrophyCode'
      responses:
        '204':
          description: The trophies are no longer new.
        default:
          $ref: '#/components/responses/Problem'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 2000
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 20
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key returns what the first one created.
      schema:
        type: string
        minLength: 1
        maxLength: 200
    UserId:
      name: userId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
  schemas:
    Id:
      type: string
      format: uuid
    Instant:
      type: string
      format: date-time
    NextCursor:
      type: string
      nullable: true
      description: Null on the last page.
    Level:
      type: string
      enum:
        - amateur
        - semi_pro
        - pro
    Locale:
      type: string
      enum:
        - en
        - es
    AvailabilityBlock:
      type: object
      description: Wall-clock times on a weekday. Day 0 is Sunday.
      required:
        - day
        - start
        - end
      properties:
        day:
          type: integer
          minimum: 0
          maximum: 6
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
    PlayerSummary:
      type: object
      required:
        - id
        - displayName
        - level
        - isDeleted
      properties:
        id:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
          nullable: true
          description: Null for a deleted player.
        level:
          type: string
          nullable: true
          enum:
            - amateur
            - semi_pro
            - pro
            - null
        isDeleted:
          type: boolean
    NullablePlayerSummary:
      type: object
      nullable: true
      required:
        - id
        - displayName
        - level
        - isDeleted
      properties:
        id:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
          nullable: true
          description: Null for a deleted player.
        level:
          type: string
          nullable: true
          enum:
            - amateur
            - semi_pro
            - pro
            - null
        isDeleted:
          type: boolean
    Problem:
      type: object
      required:
        - title
        - status
        - code
      additionalProperties: true
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
        detail:
          type: string
    Booking:
      type: object
      required:
        - id
        - userId
        - clubId
        - clubName
        - timeZone
        - courtId
        - courtName
        - surface
        - start
        - end
        - state
        - createdAt
        - cancelUntil
        - canCancel
        - cancellationReason
        - remindAt
        - matchId
        - opponentName
      properties:
        id:
          $ref: '#/components/schemas/Id'
        userId:
          $ref: '#/components/schemas/Id'
        clubId:
          $ref: '#/components/schemas/Id'
        clubName:
          type: string
        timeZone:
          type: string
        courtId:
          $ref: '#/components/schemas/Id'
        courtName:
          type: string
        surface:
          $ref: '#/components/schemas/CourtSurface'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        state:
          type: string
          enum:
            - booked
            - cancelled
        createdAt:
          $ref: '#/components/schemas/Instant'
        cancelUntil:
          $ref: '#/components/schemas/Instant'
        canCancel:
          type: boolean
          description: Whether the member can still cancel.
        cancellationReason:
          type: string
          nullable: true
          description: Set when the club cancelled the booking.
        remindAt:
          $ref: '#/components/schemas/Instant'
        matchId:
          type: string
          format: uuid
          nullable: true
          description: The match that uses the booking.
        opponentName:
          type: string
          nullable: true
    Slot:
      type: object
      required:
        - start
        - end
        - status
      properties:
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        status:
          type: string
          enum:
            - free
            - booked
            - mine
            - past
            - closed
          description: '`closed` is a slot within a closure, or after `lastBookableDay`.'
        closureLabel:
          type: string
    FreeSlot:
      type: object
      required:
        - courtId
        - courtName
        - surface
        - start
        - end
      properties:
        courtId:
          $ref: '#/components/schemas/Id'
        courtName:
          type: string
        surface:
          $ref: '#/components/schemas/CourtSurface'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
    DaySlots:
      type: object
      required:
        - day
        - timeZone
        - lastBookableDay
        - maxFutureBookings
        - cancellationCutoffMinutes
        - myBookings
        - courts
      properties:
        day:
          type: string
          format: date
        timeZone:
          type: string
        lastBookableDay:
          type: string
          format: date
        maxFutureBookings:
          type: integer
        cancellationCutoffMinutes:
          type: integer
        myBookings:
          type: array
          description: The caller's future bookings at the club, on any day.
          items:
            $ref: '#/components/schemas/Booking'
        courts:
          type: array
          items:
            type: object
            required:
              - id
              - name
              - surface
              - slots
            properties:
              id:
                $ref: '#/components/schemas/Id'
              name:
                type: string
              surface:
                $ref: '#/components/schemas/CourtSurface'
              slots:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
    BookingsOverview:
      type: object
      required:
        - day
        - timeZone
        - lastBookableDay
        - occupancyPercent
        - courts
      properties:
        day:
          type: string
          format: date
        timeZone:
          type: string
        lastBookableDay:
          type: string
          format: date
        occupancyPercent:
          type: integer
          description: Booked slots as a percentage of the slots outside closures.
        courts:
          type: array
          description: The active courts, and the disabled ones with a booking on that day.
          items:
            $ref: '#/components/schemas/OverviewCourt'
    OverviewCourt:
      type: object
      required:
        - id
        - name
        - surface
        - active
        - occupancyPercent
        - slots
        - bookings
        - closures
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        surface:
          $ref: '#/components/schemas/CourtSurface'
        active:
          type: boolean
        occupancyPercent:
          type: integer
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        bookings:
          type: array
          items:
            type: object
            required:
              - id
              - start
              - end
              - userId
              - memberName
            properties:
              id:
                $ref: '#/components/schemas/Id'
              start:
                $ref: '#/components/schemas/Instant'
              end:
                $ref: '#/components/schemas/Instant'
              userId:
                $ref: '#/components/schemas/Id'
              memberName:
                type: string
        closures:
          type: array
          items:
            $ref: '#/components/schemas/Closure'
    CalendarLink:
      type: object
      required:
        - url
      properties:
        url:
          description: Serves a `text/calendar` file, with no sign-in, for 10 minutes.
          type: string
    NullableCityId:
      type: string
      nullable: true
      pattern: ^[0-9]{1,9}$
    City:
      type: object
      required:
        - id
        - name
        - region
        - countryCode
        - country
        - lat
        - lon
        - timeZone
        - isExactMatch
      properties:
        id:
          type: string
        name:
          type: string
        region:
          type: string
        countryCode:
          type: string
        country:
          type: string
        lat:
          type: number
        lon:
          type: number
        timeZone:
          type: string
        isExactMatch:
          type: boolean
    ClubInvitation:
      type: object
      required:
        - id
        - listedName
        - memberNumber
        - code
        - inviteUrl
        - expiresAt
        - isExpired
      properties:
        id:
          $ref: '#/components/schemas/Id'
        listedName:
          type: string
        memberNumber:
          type: string
          nullable: true
        code:
          type: string
        inviteUrl:
          type: string
        expiresAt:
          $ref: '#/components/schemas/Instant'
        isExpired:
          type: boolean
    ClubInvitationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ClubInvitation'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    JoinRequest:
      type: object
      required:
        - id
        - player
        - city
        - createdAt
        - matchingInvitations
      properties:
        id:
          $ref: '#/components/schemas/Id'
        player:
          $ref: '#/components/schemas/PlayerSummary'
        city:
          type: string
          nullable: true
        createdAt:
          $ref: '#/components/schemas/Instant'
        matchingInvitations:
          type: array
          items:
            type: object
            required:
              - id
              - listedName
              - memberNumber
            properties:
              id:
                $ref: '#/components/schemas/Id'
              listedName:
                type: string
              memberNumber:
                type: string
                nullable: true
    JoinRequestPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/JoinRequest'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    OwnJoinRequestPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            type: object
            required:
              - id
              - clubName
              - createdAt
            properties:
              id:
                $ref: '#/components/schemas/Id'
              clubName:
                type: string
              createdAt:
                $ref: '#/components/schemas/Instant'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    ClubInvite:
      type: object
      required:
        - kind
        - code
        - clubId
        - clubName
        - city
        - listedName
        - expiresAt
        - membership
      properties:
        kind:
          type: string
          enum:
            - personal
            - club
        code:
          type: string
        clubId:
          $ref: '#/components/schemas/Id'
        clubName:
          type: string
        city:
          type: string
        listedName:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        membership:
          type: string
          enum:
            - none
            - requested
            - member
    ClubRequest:
      type: object
      required:
        - id
        - clubName
        - city
        - cityId
        - role
        - contactDetails
        - message
        - state
        - rejectionReason
        - clubId
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        clubName:
          type: string
        city:
          type: string
        cityId:
          $ref: '#/components/schemas/NullableCityId'
        role:
          type: string
        contactDetails:
          type: string
        message:
          type: string
        state:
          type: string
          enum:
            - pending
            - approved
            - rejected
        rejectionReason:
          type: string
          nullable: true
        clubId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          $ref: '#/components/schemas/Instant'
    ClubRequestPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ClubRequest'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Club:
      type: object
      required:
        - id
        - name
        - address
        - city
        - lat
        - lon
        - timeZone
        - createdAt
        - adminIds
        - isAdmin
        - memberNumber
        - memberSince
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        address:
          type: string
        city:
          type: string
        lat:
          type: number
        lon:
          type: number
        timeZone:
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        adminIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
        isAdmin:
          type: boolean
          description: Whether the caller is an admin of the club
        memberNumber:
          type: string
          nullable: true
          description: The caller's member number
        memberSince:
          $ref: '#/components/schemas/Instant'
    ClubPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Club'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    ClubDashboard:
      type: object
      required:
        - name
        - memberCount
        - invitationCount
        - expiredInvitationCount
        - joinRequestCount
        - joinCode
        - joinUrl
      properties:
        name:
          type: string
        memberCount:
          type: integer
        invitationCount:
          type: integer
          description: Pending invitations, expired ones included
        expiredInvitationCount:
          type: integer
        joinRequestCount:
          type: integer
        joinCode:
          type: string
        joinUrl:
          type: string
    Comment:
      type: object
      required:
        - id
        - matchId
        - authorId
        - author
        - text
        - createdAt
        - idempotencyKey
      properties:
        id:
          $ref: '#/components/schemas/Id'
        matchId:
          $ref: '#/components/schemas/Id'
        authorId:
          $ref: '#/components/schemas/Id'
        author:
          $ref: '#/components/schemas/PlayerSummary'
        text:
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        idempotencyKey:
          description: Lets the author recognize a comment whose response was lost. Null
            for others.
          type: string
          nullable: true
    CommentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    CourtSurface:
      type: string
      enum:
        - clay
        - hard
        - grass
        - carpet
    OpeningTime:
      type: string
      description: Wall-clock time in the club's time zone, from 00:00 to 24:00.
      pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
    SlotMinutes:
      type: integer
      minimum: 30
      maximum: 120
    CourtFields:
      type: object
      properties:
        name:
          type: string
          maxLength: 40
          pattern: \S
        surface:
          $ref: '#/components/schemas/CourtSurface'
        active:
          type: boolean
        openFrom:
          $ref: '#/components/schemas/OpeningTime'
        openTo:
          $ref: '#/components/schemas/OpeningTime'
        slotMinutes:
          $ref: '#/components/schemas/SlotMinutes'
    Court:
      type: object
      required:
        - id
        - clubId
        - name
        - surface
        - active
        - openFrom
        - openTo
        - slotMinutes
      properties:
        id:
          $ref: '#/components/schemas/Id'
        clubId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        surface:
          $ref: '#/components/schemas/CourtSurface'
        active:
          type: boolean
        openFrom:
          $ref: '#/components/schemas/OpeningTime'
        openTo:
          $ref: '#/components/schemas/OpeningTime'
        slotMinutes:
          $ref: '#/components/schemas/SlotMinutes'
    CourtPreview:
      type: object
      required:
        - slots
        - affectedBookingCount
      properties:
        slots:
          type: array
          items:
            type: object
            required:
              - start
              - end
            properties:
              start:
                $ref: '#/components/schemas/OpeningTime'
              end:
                $ref: '#/components/schemas/OpeningTime'
        affectedBookingCount:
          type: integer
          description: Future bookings whose slot this change removes.
    ClosureInput:
      type: object
      required:
        - courtIds
        - label
        - start
        - end
      properties:
        courtIds:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items:
            $ref: '#/components/schemas/Id'
        label:
          type: string
          maxLength: 40
          pattern: \S
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        repeatUntil:
          type: string
          format: date
          description: Repeats the period weekly, at the same wall-clock times, through
            this club-local date.
    Closure:
      type: object
      description: A closure with one of its periods.
      required:
        - id
        - periodId
        - courtIds
        - label
        - start
        - end
        - repeatUntil
      properties:
        id:
          $ref: '#/components/schemas/Id'
        periodId:
          $ref: '#/components/schemas/Id'
        courtIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
        label:
          type: string
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        repeatUntil:
          type: string
          format: date
          nullable: true
    EventKind:
      type: string
      enum:
        - tournament
        - clinic
        - event
    EventInput:
      type: object
      required:
        - kind
        - title
        - startsAt
      properties:
        kind:
          $ref: '#/components/schemas/EventKind'
        title:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 2000
        startsAt:
          $ref: '#/components/schemas/Instant'
        endsAt:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          minimum: -90
          maximum: 90
        lon:
          type: number
          minimum: -180
          maximum: 180
        address:
          type: string
          maxLength: 120
          description: Goes with `lat` and `lon`. Without them the event is at the club.
        signupUrl:
          type: string
          maxLength: 2000
          nullable: true
    EventPin:
      type: object
      required:
        - id
        - clubId
        - clubName
        - timeZone
        - kind
        - title
        - startsAt
        - status
        - lat
        - lon
      properties:
        id:
          $ref: '#/components/schemas/Id'
        clubId:
          $ref: '#/components/schemas/Id'
        clubName:
          type: string
        timeZone:
          type: string
        kind:
          $ref: '#/components/schemas/EventKind'
        title:
          type: string
        startsAt:
          $ref: '#/components/schemas/Instant'
        status:
          type: string
          enum:
            - upcoming
            - running
            - ended
            - cancelled
        lat:
          type: number
        lon:
          type: number
    EventSummary:
      allOf:
        - $ref: '#/components/schemas/EventPin'
        - type: object
          required:
            - city
            - endsAt
            - distanceKm
            - isSaved
          properties:
            city:
              type: string
            endsAt:
              type: string
              format: date-time
              nullable: true
            distanceKm:
              type: number
              nullable: true
              description: Null without coordinates.
            isSaved:
              type: boolean
    ClubEvent:
      allOf:
        - $ref: '#/components/schemas/EventSummary'
        - type: object
          required:
            - description
            - address
            - hasOwnLocation
            - signupUrl
            - saveCount
          properties:
            description:
              type: string
            address:
              type: string
            hasOwnLocation:
              type: boolean
            signupUrl:
              type: string
              nullable: true
            saveCount:
              type: integer
    EventDetail:
      allOf:
        - $ref: '#/components/schemas/ClubEvent'
        - type: object
          required:
            - shareUrl
            - canManage
            - savedByFriends
            - otherEvents
          properties:
            shareUrl:
              type: string
            canManage:
              type: boolean
            savedByFriends:
              type: array
              maxItems: 50
              items:
                $ref: '#/components/schemas/PlayerSummary'
            otherEvents:
              type: array
              maxItems: 3
              items:
                $ref: '#/components/schemas/EventSummary'
    EventPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    ClubEventPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ClubEvent'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    EventMap:
      type: object
      required:
        - events
        - hasMoreEvents
        - clubs
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventPin'
        hasMoreEvents:
          type: boolean
        clubs:
          type: array
          items:
            type: object
            required:
              - id
              - name
              - address
              - city
              - lat
              - lon
            properties:
              id:
                $ref: '#/components/schemas/Id'
              name:
                type: string
              address:
                type: string
              city:
                type: string
              lat:
                type: number
              lon:
                type: number
    HomeEventsSections:
      type: object
      required:
        - events
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
    FeedMatch:
      description: The fields of a Match that the feed shows.
      type: object
      required:
        - id
        - state
        - scheduledAt
        - format
        - creatorId
        - opponentId
        - creator
        - opponent
        - sets
        - winnerId
        - commentCount
      properties:
        id:
          $ref: '#/components/schemas/Id'
        state:
          type: string
          enum:
            - accepted
            - validated
        scheduledAt:
          $ref: '#/components/schemas/Instant'
        format:
          $ref: '#/components/schemas/MatchFormat'
        creatorId:
          $ref: '#/components/schemas/Id'
        opponentId:
          $ref: '#/components/schemas/Id'
        creator:
          $ref: '#/components/schemas/PlayerSummary'
        opponent:
          $ref: '#/components/schemas/PlayerSummary'
        sets:
          type: array
          items:
            $ref: '#/components/schemas/SetScore'
        winnerId:
          type: string
          nullable: true
        commentCount:
          type: integer
    FeedItem:
      description: A trophy has `player` and `trophy`; the other kinds have `match`.
      type: object
      required:
        - id
        - kind
        - occurredAt
      properties:
        id:
          type: string
        kind:
          type: string
          enum:
            - result
            - upcomingMatch
            - trophy
        occurredAt:
          $ref: '#/components/schemas/Instant'
        match:
          $ref: '#/components/schemas/FeedMatch'
        player:
          $ref: '#/components/schemas/PlayerSummary'
        trophy:
          type: object
          required:
            - code
            - title
            - rule
            - threshold
          properties:
            code:
              $ref: '#/components/schemas/TrophyCode'
            title:
              type: string
            rule:
              type: string
            threshold:
              type: integer
    FeedPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FeedItem'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    HomeFeedSections:
      type: object
      required:
        - activity
      properties:
        activity:
          type: array
          items:
            $ref: '#/components/schemas/FeedItem'
    FriendListItem:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required:
            - city
            - friendship
          properties:
            city:
              type: string
            friendship:
              type: string
              enum:
                - none
                - sent
                - received
                - accepted
    FriendList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FriendListItem'
    FriendPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FriendListItem'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Home:
      allOf:
        - $ref: '#/components/schemas/HomeNotificationsSections'
        - $ref: '#/components/schemas/HomeMatchesSections'
        - $ref: '#/components/schemas/HomeRankingSections'
        - $ref: '#/components/schemas/HomeEventsSections'
        - $ref: '#/components/schemas/HomeFeedSections'
    TypedInviteCode:
      description: Read regardless of case, spaces and hyphens.
      type: string
      maxLength: 64
    ResolvedInviteCode:
      type: object
      required:
        - kind
        - code
      properties:
        kind:
          type: string
          enum:
            - match
            - club
        code:
          type: string
    MatchInvite:
      type: object
      required:
        - code
        - creator
        - scheduledAt
        - place
        - note
        - format
        - surface
        - expiresAt
        - clash
      properties:
        code:
          type: string
        creator:
          $ref: '#/components/schemas/PlayerSummary'
        scheduledAt:
          $ref: '#/components/schemas/Instant'
        place:
          type: string
          nullable: true
        note:
          type: string
          nullable: true
        format:
          $ref: '#/components/schemas/MatchFormat'
        surface:
          $ref: '#/components/schemas/MatchSurface'
        expiresAt:
          $ref: '#/components/schemas/Instant'
        clash:
          $ref: '#/components/schemas/MatchClash'
    MatchFormat:
      type: string
      enum:
        - bo3
        - bo5
    MatchSurface:
      description: The booked court's surface, or else the creator's preferred one.
      type: string
      enum:
        - clay
        - hard
        - grass
        - carpet
    NewMatch:
      type: object
      additionalProperties: false
      required:
        - scheduledAt
        - format
      properties:
        opponentId:
          $ref: '#/components/schemas/Id'
        isOpen:
          type: boolean
        scheduledAt:
          $ref: '#/components/schemas/Instant'
        place:
          type: string
          nullable: true
          maxLength: 120
        courtId:
          $ref: '#/components/schemas/Id'
        bookingId:
          $ref: '#/components/schemas/Id'
        format:
          $ref: '#/components/schemas/MatchFormat'
        note:
          type: string
          nullable: true
          maxLength: 300
    NewMatchCourt:
      description: Either `courtId` or `bookingId`.
      type: object
      additionalProperties: false
      minProperties: 1
      maxProperties: 1
      properties:
        courtId:
          $ref: '#/components/schemas/Id'
        bookingId:
          $ref: '#/components/schemas/Id'
    NewProposal:
      description: An omitted field keeps the match's value. A null or blank `place`
        clears it.
      type: object
      additionalProperties: false
      properties:
        scheduledAt:
          $ref: '#/components/schemas/Instant'
        place:
          type: string
          nullable: true
          maxLength: 120
    Match:
      allOf:
        - $ref: '#/components/schemas/MatchFields'
        - $ref: '#/components/schemas/MatchResultFields'
    MatchFields:
      description: The fields from `place` to `proposal` are null for anyone but the
        two players.
      type: object
      required:
        - id
        - state
        - creatorId
        - opponentId
        - creator
        - opponent
        - scheduledAt
        - format
        - surface
        - isOpen
        - city
        - isExpired
        - commentCount
        - createdAt
        - allowedActions
        - clash
        - place
        - note
        - bookingId
        - booking
        - inviteCode
        - inviteUrl
        - inviteExpiresAt
        - closedBy
        - proposal
      properties:
        id:
          $ref: '#/components/schemas/Id'
        state:
          type: string
          enum:
            - invited
            - accepted
            - declined
            - cancelled
            - played
            - pending_validation
            - validated
            - disputed
        creatorId:
          $ref: '#/components/schemas/Id'
        opponentId:
          type: string
          nullable: true
        creator:
          $ref: '#/components/schemas/PlayerSummary'
        opponent:
          $ref: '#/components/schemas/NullablePlayerSummary'
        scheduledAt:
          $ref: '#/components/schemas/Instant'
        format:
          $ref: '#/components/schemas/MatchFormat'
        surface:
          $ref: '#/components/schemas/MatchSurface'
        isOpen:
          type: boolean
        city:
          type: string
          nullable: true
          description: The city of an open match.
        isExpired:
          type: boolean
          description: Cancelled because nobody answered in time.
        commentCount:
          type: integer
        createdAt:
          $ref: '#/components/schemas/Instant'
        allowedActions:
          type: array
          items:
            type: string
            enum:
              - accept
              - decline
              - cancel
              - reschedule
              - acceptProposal
              - declineProposal
              - withdrawProposal
              - submitResult
              - editResult
              - validate
              - reportNotPlayed
              - comment
        clash:
          $ref: '#/components/schemas/MatchClash'
        place:
          type: string
          nullable: true
        note:
          type: string
          nullable: true
        bookingId:
          type: string
          nullable: true
        booking:
          type: object
          nullable: true
          required:
            - clubName
            - courtName
            - timeZone
            - start
            - end
            - isMadeWithMatch
          properties:
            timeZone:
              type: string
            clubName:
              type: string
            courtName:
              type: string
            start:
              $ref: '#/components/schemas/Instant'
            end:
              $ref: '#/components/schemas/Instant'
            isMadeWithMatch:
              type: boolean
        inviteCode:
          type: string
          nullable: true
          description: Set while the code can be accepted.
        inviteUrl:
          type: string
          nullable: true
        inviteExpiresAt:
          type: string
          format: date-time
          nullable: true
        closedBy:
          type: string
          nullable: true
          description: The player who declined or cancelled.
        proposal:
          type: object
          nullable: true
          required:
            - id
            - proposedBy
            - scheduledAt
            - place
          properties:
            id:
              $ref: '#/components/schemas/Id'
            proposedBy:
              $ref: '#/components/schemas/Id'
            scheduledAt:
              $ref: '#/components/schemas/Instant'
            place:
              type: string
              nullable: true
    MatchClash:
      description: The caller's accepted match within 2 hours of the time that they
        are asked to accept.
      type: object
      nullable: true
      required:
        - matchId
        - scheduledAt
      properties:
        matchId:
          $ref: '#/components/schemas/Id'
        scheduledAt:
          $ref: '#/components/schemas/Instant'
    MatchArray:
      type: array
      items:
        $ref: '#/components/schemas/Match'
    MatchPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          $ref: '#/components/schemas/MatchArray'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    HomeMatchesSections:
      type: object
      required:
        - upcomingMatches
        - invitations
        - invitationCount
        - openMatches
        - resultsToValidate
        - missingResults
      properties:
        upcomingMatches:
          $ref: '#/components/schemas/MatchArray'
        invitations:
          $ref: '#/components/schemas/MatchArray'
        invitationCount:
          type: integer
          description: All invitations and proposals that wait for the caller's answer.
        openMatches:
          $ref: '#/components/schemas/MatchArray'
        resultsToValidate:
          $ref: '#/components/schemas/MatchArray'
        missingResults:
          $ref: '#/components/schemas/MatchArray'
    CourtOption:
      description: A free slot (`courtId`) or one of my bookings with no match
        (`bookingId`).
      type: object
      required:
        - start
        - end
        - timeZone
        - clubName
        - courtName
        - surface
      properties:
        courtId:
          $ref: '#/components/schemas/Id'
        bookingId:
          $ref: '#/components/schemas/Id'
        start:
          $ref: '#/components/schemas/Instant'
        end:
          $ref: '#/components/schemas/Instant'
        timeZone:
          type: string
        clubName:
          type: string
        courtName:
          type: string
        surface:
          $ref: '#/components/schemas/MatchSurface'
    CourtOptionList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/CourtOption'
    MatchOpponentList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlayerSummary'
    MatchSuggestions:
      type: object
      required:
        - opponent
        - timeSource
        - times
        - place
        - format
        - freeCourts
        - bookings
      properties:
        opponent:
          $ref: '#/components/schemas/NullablePlayerSummary'
        timeSource:
          description: Whose availability the times come from.
          type: string
          enum:
            - shared
            - opponent
            - mine
            - default
        times:
          type: array
          items:
            $ref: '#/components/schemas/Instant'
        place:
          type: string
          nullable: true
        format:
          $ref: '#/components/schemas/MatchFormat'
        freeCourts:
          description: Free slots that start at one of `times`.
          type: array
          items:
            $ref: '#/components/schemas/CourtOption'
        bookings:
          type: array
          items:
            $ref: '#/components/schemas/CourtOption'
    MemberImportSelection:
      type: object
      description: The admin's choice for a row with candidates; a null userId invites
        the row instead. With no selection, a member row keeps its candidate and
        any other row is invited. A multipart body has the array of selections
        as JSON text.
      additionalProperties: false
      required:
        - rowNumber
        - userId
      properties:
        rowNumber:
          type: integer
          minimum: 1
          maximum: 10000000
        userId:
          type: string
          format: uuid
          nullable: true
    MemberImportRow:
      type: object
      required:
        - rowNumber
        - name
        - memberNumber
        - status
        - candidates
      properties:
        rowNumber:
          type: integer
          description: The row's number in a spreadsheet application
        name:
          type: string
        memberNumber:
          type: string
          nullable: true
        status:
          type: string
          enum:
            - member
            - invited
            - match
            - ambiguous
            - new
            - duplicate
            - unreadable
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/MemberCandidate'
        recognizedName:
          type: string
          description: For member and invited, the name that the club already has
        otherRowNumber:
          type: integer
          description: For duplicate and numberConflict, the row that is imported
        cause:
          type: string
          description: For unreadable
          enum:
            - missingName
            - invalidName
            - severalNames
            - nameTooLong
            - numberTooLong
            - numberConflict
    MemberImportPreview:
      type: object
      required:
        - rows
        - sheetName
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/MemberImportRow'
        sheetName:
          type: string
          nullable: true
          description: The sheet that was read, when the workbook has several with data
    MemberImportResult:
      type: object
      required:
        - addedCount
        - invitedCount
        - skippedCount
        - listWithLinks
      properties:
        addedCount:
          type: integer
        invitedCount:
          type: integer
        skippedCount:
          type: integer
        listWithLinks:
          $ref: '#/components/schemas/CsvFile'
    Member:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required:
            - city
            - isAdmin
            - listedName
            - memberNumber
            - addedBy
            - addedAt
          properties:
            city:
              type: string
              nullable: true
            isAdmin:
              type: boolean
            listedName:
              type: string
              nullable: true
            memberNumber:
              type: string
              nullable: true
            addedBy:
              $ref: '#/components/schemas/NullablePlayerSummary'
            addedAt:
              $ref: '#/components/schemas/Instant'
    MemberPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    MemberCandidate:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required:
            - city
            - membership
          properties:
            city:
              type: string
              nullable: true
            membership:
              type: string
              enum:
                - none
                - member
                - left
    MemberCandidatePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MemberCandidate'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    CsvFile:
      type: object
      required:
        - fileName
        - text
      properties:
        fileName:
          type: string
        text:
          type: string
          description: Starts with a byte order mark
    NotificationCategory:
      type: string
      enum:
        - invitation
        - matchUpdate
        - resultToValidate
        - dispute
        - resultValidated
        - comment
        - friend
        - club
        - bookingReminder
        - bookingUpdate
        - nearbyEvent
        - savedEvent
    NotificationTab:
      type: string
      enum:
        - Home
        - Find
        - Matches
        - Clubs
        - Profile
    Notification:
      type: object
      description: Also the payload of a push and of the `notification` socket event.
      required:
        - id
        - type
        - category
        - tab
        - actor
        - title
        - body
        - link
        - actions
        - isRead
        - shouldAlert
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        type:
          type: string
        category:
          $ref: '#/components/schemas/NotificationCategory'
        tab:
          $ref: '#/components/schemas/NotificationTab'
        actor:
          $ref: '#/components/schemas/NullablePlayerSummary'
        title:
          type: string
        body:
          type: string
        link:
          type: string
          description: The app path of its subject.
        actions:
          type: array
          description: Buttons; empty once the subject has been answered.
          items:
            $ref: '#/components/schemas/NotificationAction'
        isRead:
          type: boolean
        shouldAlert:
          type: boolean
          description: Unread and not in a muted category, so background fetch displays it.
        createdAt:
          $ref: '#/components/schemas/Instant'
    NotificationAction:
      type: object
      description: Pressing the button POSTs `body` to the API path `path`.
      required:
        - id
        - title
        - path
      properties:
        id:
          type: string
        title:
          type: string
        path:
          type: string
        body:
          type: object
          additionalProperties: true
    UnreadCounts:
      type: object
      required:
        - total
        - byTab
      properties:
        total:
          type: integer
        byTab:
          type: object
          required:
            - Home
            - Find
            - Matches
            - Clubs
            - Profile
          properties:
            Home:
              type: integer
            Find:
              type: integer
            Matches:
              type: integer
            Clubs:
              type: integer
            Profile:
              type: integer
    HomeNotificationsSections:
      type: object
      required:
        - unreadNotificationCount
      properties:
        unreadNotificationCount:
          type: integer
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
        id:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
        level:
          $ref: '#/components/schemas/Level'
        isDeleted:
          type: boolean
        city:
          type: string
        points:
          type: integer
        distanceKm:
          type: number
          nullable: true
          description: Between city centres, to 0.1 km. Null when either player has no
            coordinates.
        isSameCity:
          type: boolean
        sharedBlocks:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityBlock'
        nextSharedTime:
          type: string
          format: date-time
          nullable: true
    Player:
      allOf:
        - $ref: '#/components/schemas/PlayerListItem'
        - type: object
          required:
            - description
            - racquet
            - surface
            - availability
            - matchCount
            - winCount
            - friendship
          properties:
            description:
              type: string
            racquet:
              $ref: '#/components/schemas/Racquet'
            surface:
              $ref: '#/components/schemas/PreferredSurface'
            availability:
              type: array
              items:
                $ref: '#/components/schemas/AvailabilityBlock'
            matchCount:
              type: integer
            winCount:
              type: integer
            friendship:
              type: string
              enum:
                - none
                - sent
                - received
                - accepted
    Prize:
      type: object
      required:
        - id
        - title
        - description
        - pointsRequired
        - unlockedAt
        - claimInstructions
        - isRetired
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title:
          type: string
        description:
          type: string
        pointsRequired:
          type: integer
        unlockedAt:
          type: string
          format: date-time
          nullable: true
        claimInstructions:
          type: string
          nullable: true
          description: Null while the prize is locked, and after it is retired.
        isRetired:
          type: boolean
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
      enum:
        - power
        - control
        - spin
        - all_round
        - other
    PreferredSurface:
      type: string
      enum:
        - clay
        - hard
        - grass
        - carpet
        - any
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
        id:
          $ref: '#/components/schemas/Id'
        hasProfile:
          type: boolean
        displayName:
          type: string
          nullable: true
        description:
          type: string
        city:
          type: string
          nullable: true
        cityId:
          $ref: '#/components/schemas/NullableCityId'
        country:
          type: string
          nullable: true
          description: In the user's locale.
        lat:
          type: number
          nullable: true
        lon:
          type: number
          nullable: true
        timeZone:
          type: string
        radiusKm:
          type: integer
        racquet:
          type: string
          nullable: true
          enum:
            - power
            - control
            - spin
            - all_round
            - other
            - null
        surface:
          type: string
          nullable: true
          enum:
            - clay
            - hard
            - grass
            - carpet
            - any
            - null
        level:
          type: string
          nullable: true
          enum:
            - amateur
            - semi_pro
            - pro
            - null
        availability:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityBlock'
        points:
          type: integer
        matchCount:
          type: integer
        winCount:
          type: integer
        locale:
          $ref: '#/components/schemas/Locale'
        mutedNotificationCategories:
          type: array
          items:
            $ref: '#/components/schemas/NotificationCategory'
        hasRecoveryCode:
          type: boolean
        createdAt:
          $ref: '#/components/schemas/Instant'
    RankingEntry:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required:
            - rank
            - points
            - winCount
          properties:
            rank:
              type: integer
            points:
              type: integer
            winCount:
              type: integer
    RankingPage:
      type: object
      required:
        - items
        - nextCursor
        - isFirstPage
        - currentPlayer
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RankingEntry'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        isFirstPage:
          type: boolean
          description: Whether `items` starts with the leader.
        currentPlayer:
          allOf:
            - $ref: '#/components/schemas/RankingEntry'
            - type: object
              required:
                - nextRank
                - pointsToNextRank
              properties:
                nextRank:
                  type: integer
                  nullable: true
                  description: Null at rank 1.
                pointsToNextRank:
                  type: integer
                  nullable: true
                  description: 0 when the next rank has equal points and more wins.
    PlayerRank:
      type: object
      description: Within the caller's radius for a player who lives inside it, else
        among all.
      required:
        - position
        - scope
      properties:
        position:
          type: integer
        scope:
          type: string
          enum:
            - radius
            - all
    HomeRankingSections:
      type: object
      required:
        - rank
      properties:
        rank:
          $ref: '#/components/schemas/PlayerRank'
    SetScore:
      type: object
      description: Games (a, b) and tiebreak points (tbA, tbB). In a match, side a is
        the creator.
      additionalProperties: false
      required:
        - a
        - b
      properties:
        a:
          type: integer
          minimum: 0
          maximum: 99
        b:
          type: integer
          minimum: 0
          maximum: 99
        tbA:
          type: integer
          minimum: 0
          maximum: 99
        tbB:
          type: integer
          minimum: 0
          maximum: 99
    Score:
      type: array
      maxItems: 10
      items:
        $ref: '#/components/schemas/SetScore'
    MatchPoints:
      type: object
      nullable: true
      required:
        - winner
        - loser
      properties:
        winner:
          type: integer
        loser:
          type: integer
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
        sets:
          $ref: '#/components/schemas/Score'
        winnerId:
          type: string
          format: uuid
          nullable: true
        submittedBy:
          type: string
          format: uuid
          nullable: true
        submittedAt:
          type: string
          format: date-time
          nullable: true
        pendingPoints:
          $ref: '#/components/schemas/MatchPoints'
        autoValidatesAt:
          type: string
          format: date-time
          nullable: true
        pointsAwarded:
          $ref: '#/components/schemas/MatchPoints'
        validationSource:
          type: string
          nullable: true
          enum:
            - opponent
            - timeout
            - operator
            - null
        disputedBy:
          type: string
          format: uuid
          nullable: true
        disputeReason:
          type: string
          nullable: true
        correctedSets:
          type: array
          nullable: true
          description: The score of the dispute. Null when it says that the match was not
            played.
          items:
            $ref: '#/components/schemas/SetScore'
        requiresOperator:
          type: boolean
          description: Only the operator can settle or cancel this disputed match.
        notPlayedBy:
          type: string
          format: uuid
          nullable: true
        autoCancelsAt:
          type: string
          format: date-time
          nullable: true
    PlayerResult:
      type: object
      description: A validated match from the caller's side, who is side a of `sets`.
      required:
        - matchId
        - scheduledAt
        - opponent
        - sets
        - isWin
        - points
      properties:
        matchId:
          $ref: '#/components/schemas/Id'
        scheduledAt:
          $ref: '#/components/schemas/Instant'
        opponent:
          $ref: '#/components/schemas/PlayerSummary'
        sets:
          $ref: '#/components/schemas/Score'
        isWin:
          type: boolean
        points:
          type: integer
    OpponentRecord:
      type: object
      description: The wins and losses against `player`.
      required:
        - player
        - matchCount
        - winCount
        - lossCount
      properties:
        player:
          $ref: '#/components/schemas/PlayerSummary'
        matchCount:
          type: integer
        winCount:
          type: integer
        lossCount:
          type: integer
    BlockedPlayer:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required:
            - blockedAt
          properties:
            blockedAt:
              $ref: '#/components/schemas/Instant'
    BlockedPlayerPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/BlockedPlayer'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    WinLossRecord:
      type: object
      required:
        - winCount
        - lossCount
      properties:
        winCount:
          type: integer
        lossCount:
          type: integer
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
        player:
          $ref: '#/components/schemas/PlayerSummary'
        rank:
          $ref: '#/components/schemas/PlayerRank'
        points:
          type: integer
        matchCount:
          type: integer
        winCount:
          type: integer
        lossCount:
          type: integer
        winPercent:
          type: integer
        currentStreak:
          type: object
          nullable: true
          required:
            - isWin
            - matchCount
          properties:
            isWin:
              type: boolean
            matchCount:
              type: integer
        longestWinStreak:
          type: integer
        sets:
          $ref: '#/components/schemas/WinLossRecord'
        tiebreaks:
          $ref: '#/components/schemas/WinLossRecord'
        decidingSets:
          $ref: '#/components/schemas/WinLossRecord'
        afterLosingFirstSet:
          $ref: '#/components/schemas/WinLossRecord'
        byOpponentLevel:
          type: object
          description: By the opponent's level when the match was accepted.
          required:
            - amateur
            - semi_pro
            - pro
          properties:
            amateur:
              $ref: '#/components/schemas/WinLossRecord'
            semi_pro:
              $ref: '#/components/schemas/WinLossRecord'
            pro:
              $ref: '#/components/schemas/WinLossRecord'
        trend:
          type: array
          description: The last 10 matches by `scheduledAt`, oldest first.
          items:
            type: object
            required:
              - matchId
              - isWin
              - points
            properties:
              matchId:
                $ref: '#/components/schemas/Id'
              isWin:
                type: boolean
              points:
                type: integer
        frequentOpponents:
          type: array
          description: Up to 10 opponents with 2 or more matches, most frequent first.
          items:
            $ref: '#/components/schemas/OpponentRecord'
        headToHead:
          type: object
          nullable: true
          description: Against the caller; null in the caller's own statistics.
          required:
            - viewerWinCount
            - playerWinCount
          properties:
            viewerWinCount:
              type: integer
            playerWinCount:
              type: integer
    TrophyCode:
      type: string
      enum:
        - first_match
        - played_10
        - played_50
        - played_100
        - wins_10
        - wins_25
        - streak_5
    Trophy:
      type: object
      required:
        - code
        - title
        - rule
        - threshold
        - progress
        - earnedAt
        - isNew
      properties:
        code:
          $ref: '#/components/schemas/TrophyCode'
        title:
          type: string
          description: In English; the app translates by `code`.
        rule:
          type: string
          enum:
            - matches_played
            - wins
            - streak
        threshold:
          type: integer
        progress:
          type: integer
          description: From 0 to `threshold`.
        earnedAt:
          type: string
          format: date-time
          nullable: true
        isNew:
          type: boolean
          description: Earned by the caller and not yet marked as seen.
