paths:
  /matches:
    get:
      operationId: listMatches
      summary: List my matches
      description: Invitations and upcoming matches come soonest first, past matches latest first.
      tags: [Matches]
      parameters:
        - name: tab
          in: query
          schema: { type: string, enum: [invitations, upcoming, past], default: upcoming }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchPage' }
    post:
      operationId: scheduleMatch
      summary: Send an invitation
      description: >-
        With `opponentId` the invitation is direct. Without it the match gets an invite link, and
        `isOpen` also offers it to nearby players of my level. `courtId` books the slot that starts
        at `scheduledAt` in the same transaction. A repeated `Idempotency-Key` returns the match
        that it first created. Errors: INVALID_MATCH_TIME, CANNOT_INVITE_SELF, PLAYER_NOT_FOUND,
        LOCATION_REQUIRED, INVITATION_LIMIT_REACHED, DAILY_INVITATION_LIMIT_REACHED, and those of
        `POST /bookings`.
      tags: [Matches, Bookings]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMatch' }
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}:
    get:
      operationId: getMatch
      summary: Get a match
      tags: [Matches]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The match, with the fields that the caller may see.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/accept:
    post:
      operationId: acceptMatch
      summary: Accept an invitation or an open match
      description: 'Errors: INVALID_MATCH_STATE, OPEN_MATCH_TAKEN.'
      tags: [Matches, Bookings, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/decline:
    post:
      operationId: declineMatch
      summary: Decline an invitation
      description: 'Errors: INVALID_MATCH_STATE.'
      tags: [Matches, Bookings, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/cancel:
    post:
      operationId: cancelMatch
      summary: Withdraw my invitation or cancel an upcoming match
      description: 'Errors: INVALID_MATCH_STATE.'
      tags: [Matches, Bookings, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/proposals:
    post:
      operationId: createProposal
      summary: Propose another time or place
      description: >-
        Replaces any pending proposal. Errors: INVALID_MATCH_STATE, INVALID_MATCH_TIME,
        PROPOSAL_UNCHANGED, DAILY_PROPOSAL_LIMIT_REACHED.
      tags: [Matches, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewProposal' }
      responses:
        '200':
          description: The match with its pending proposal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/proposals/{proposalId}/accept:
    post:
      operationId: acceptProposal
      summary: Accept a proposal
      description: 'Also accepts an unanswered invitation. Errors: INVALID_MATCH_STATE, PROPOSAL_CHANGED.'
      tags: [Matches, Bookings, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: proposalId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/proposals/{proposalId}/decline:
    post:
      operationId: declineProposal
      summary: Decline a proposal
      description: 'Errors: INVALID_MATCH_STATE, PROPOSAL_CHANGED.'
      tags: [Matches, Bookings, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: proposalId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/proposals/{proposalId}/withdraw:
    post:
      operationId: withdrawProposal
      summary: Withdraw my proposal
      description: 'Errors: INVALID_MATCH_STATE, PROPOSAL_CHANGED.'
      tags: [Matches, Bookings, Notifications]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: proposalId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
  /matches/{id}/courts:
    get:
      operationId: listAddableCourts
      summary: List the courts that I can add to my match
      description: Empty unless I created the match, and it is in the future and has no booking.
      tags: [Matches, Bookings]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: My bookings that cover `scheduledAt`, or else the free slots that start then.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourtOptionList' }
    post:
      operationId: addMatchCourt
      summary: Book a court for my match, or link one of my bookings to it
      description: 'Errors: INVALID_MATCH_STATE, and those of `POST /bookings`.'
      tags: [Matches, Bookings]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMatchCourt' }
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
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
              schema: { $ref: '#/components/schemas/CalendarLink' }
  /open-matches:
    get:
      operationId: listOpenMatches
      summary: List the open matches that I may accept
      tags: [Matches]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of open matches within my radius, soonest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchPage' }
  /match-suggestions:
    get:
      operationId: getMatchSuggestions
      summary: Get the times, place and format that pre-fill an invitation
      tags: [Matches, Bookings, Me]
      parameters:
        - name: opponentId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The suggestions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchSuggestions' }
  /match-opponents:
    get:
      operationId: listMatchOpponents
      summary: List players to invite
      description: Recent opponents, then friends and nearby players; with `name`, a name search.
      tags: [Players]
      parameters:
        - name: name
          in: query
          allowReserved: true
          schema: { type: string, maxLength: 120 }
      responses:
        '200':
          description: The players.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchOpponentList' }
  /match-courts:
    get:
      operationId: listMatchCourts
      summary: List the free court nearest to a time at each of my clubs
      tags: [Bookings]
      parameters:
        - name: scheduledAt
          in: query
          required: true
          allowReserved: true
          schema: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: Free slots that start within an hour of `scheduledAt`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourtOptionList' }

components:
  schemas:
    MatchFormat:
      type: string
      enum: [bo3, bo5]
    MatchSurface:
      description: The booked court's surface, or else the creator's preferred one.
      type: string
      enum: [clay, hard, grass, carpet]
    NewMatch:
      type: object
      additionalProperties: false
      required: [scheduledAt, format]
      properties:
        opponentId: { $ref: '#/components/schemas/Id' }
        isOpen: { type: boolean }
        scheduledAt: { $ref: '#/components/schemas/Instant' }
        place: { type: string, nullable: true, maxLength: 120 }
        courtId: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        format: { $ref: '#/components/schemas/MatchFormat' }
        note: { type: string, nullable: true, maxLength: 300 }
    NewMatchCourt:
      description: Either `courtId` or `bookingId`.
      type: object
      additionalProperties: false
      minProperties: 1
      maxProperties: 1
      properties:
        courtId: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
    NewProposal:
      description: An omitted field keeps the match's value. A null or blank `place` clears it.
      type: object
      additionalProperties: false
      properties:
        scheduledAt: { $ref: '#/components/schemas/Instant' }
        place: { type: string, nullable: true, maxLength: 120 }
    Match:
      allOf:
        - $ref: '#/components/schemas/MatchFields'
        - $ref: '#/components/schemas/MatchResultFields'
    MatchFields:
      description: The fields from `place` to `proposal` are null for anyone but the two players.
      type: object
      required:
        [
          id,
          state,
          creatorId,
          opponentId,
          creator,
          opponent,
          scheduledAt,
          format,
          surface,
          isOpen,
          city,
          isExpired,
          commentCount,
          createdAt,
          allowedActions,
          clash,
          place,
          note,
          bookingId,
          booking,
          inviteCode,
          inviteUrl,
          inviteExpiresAt,
          closedBy,
          proposal,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        state:
          type: string
          enum:
            [
              invited,
              accepted,
              declined,
              cancelled,
              played,
              pending_validation,
              validated,
              disputed,
            ]
        creatorId: { $ref: '#/components/schemas/Id' }
        opponentId: { type: string, nullable: true }
        creator: { $ref: '#/components/schemas/PlayerSummary' }
        opponent: { $ref: '#/components/schemas/NullablePlayerSummary' }
        scheduledAt: { $ref: '#/components/schemas/Instant' }
        format: { $ref: '#/components/schemas/MatchFormat' }
        surface: { $ref: '#/components/schemas/MatchSurface' }
        isOpen: { type: boolean }
        city: { type: string, nullable: true, description: The city of an open match. }
        isExpired: { type: boolean, description: Cancelled because nobody answered in time. }
        commentCount: { type: integer }
        createdAt: { $ref: '#/components/schemas/Instant' }
        allowedActions:
          type: array
          items:
            type: string
            enum:
              [
                accept,
                decline,
                cancel,
                reschedule,
                acceptProposal,
                declineProposal,
                withdrawProposal,
                submitResult,
                editResult,
                validate,
                reportNotPlayed,
                comment,
              ]
        clash: { $ref: '#/components/schemas/MatchClash' }
        place: { type: string, nullable: true }
        note: { type: string, nullable: true }
        bookingId: { type: string, nullable: true }
        booking:
          type: object
          nullable: true
          required: [clubName, courtName, timeZone, start, end, isMadeWithMatch]
          properties:
            timeZone: { type: string }
            clubName: { type: string }
            courtName: { type: string }
            start: { $ref: '#/components/schemas/Instant' }
            end: { $ref: '#/components/schemas/Instant' }
            isMadeWithMatch: { type: boolean }
        inviteCode:
          { type: string, nullable: true, description: Set while the code can be accepted. }
        inviteUrl: { type: string, nullable: true }
        inviteExpiresAt: { type: string, format: date-time, nullable: true }
        closedBy:
          { type: string, nullable: true, description: The player who declined or cancelled. }
        proposal:
          type: object
          nullable: true
          required: [id, proposedBy, scheduledAt, place]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            proposedBy: { $ref: '#/components/schemas/Id' }
            scheduledAt: { $ref: '#/components/schemas/Instant' }
            place: { type: string, nullable: true }
    MatchClash:
      description: The caller's accepted match within 2 hours of the time that they are asked to accept.
      type: object
      nullable: true
      required: [matchId, scheduledAt]
      properties:
        matchId: { $ref: '#/components/schemas/Id' }
        scheduledAt: { $ref: '#/components/schemas/Instant' }
    MatchArray:
      type: array
      items: { $ref: '#/components/schemas/Match' }
    MatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { $ref: '#/components/schemas/MatchArray' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    HomeMatchesSections:
      type: object
      required:
        [
          upcomingMatches,
          invitations,
          invitationCount,
          openMatches,
          resultsToValidate,
          missingResults,
        ]
      properties:
        upcomingMatches: { $ref: '#/components/schemas/MatchArray' }
        invitations: { $ref: '#/components/schemas/MatchArray' }
        invitationCount:
          type: integer
          description: All invitations and proposals that wait for the caller's answer.
        openMatches: { $ref: '#/components/schemas/MatchArray' }
        resultsToValidate: { $ref: '#/components/schemas/MatchArray' }
        missingResults: { $ref: '#/components/schemas/MatchArray' }
    CourtOption:
      description: A free slot (`courtId`) or one of my bookings with no match (`bookingId`).
      type: object
      required: [start, end, timeZone, clubName, courtName, surface]
      properties:
        courtId: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }
        timeZone: { type: string }
        clubName: { type: string }
        courtName: { type: string }
        surface: { $ref: '#/components/schemas/MatchSurface' }
    CourtOptionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CourtOption' }
    MatchOpponentList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PlayerSummary' }
    MatchSuggestions:
      type: object
      required: [opponent, timeSource, times, place, format, freeCourts, bookings]
      properties:
        opponent: { $ref: '#/components/schemas/NullablePlayerSummary' }
        timeSource:
          description: Whose availability the times come from.
          type: string
          enum: [shared, opponent, mine, default]
        times:
          type: array
          items: { $ref: '#/components/schemas/Instant' }
        place: { type: string, nullable: true }
        format: { $ref: '#/components/schemas/MatchFormat' }
        freeCourts:
          description: Free slots that start at one of `times`.
          type: array
          items: { $ref: '#/components/schemas/CourtOption' }
        bookings:
          type: array
          items: { $ref: '#/components/schemas/CourtOption' }
