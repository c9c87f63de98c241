paths:
  /clubs/{id}/slots:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getDaySlots
      summary: Get the slots of every active court for one day. Members only.
      tags: [Bookings, Courts]
      parameters:
        - name: day
          in: query
          description: Club-local date. Defaults to today.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The slots of the day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DaySlots' }

  /clubs/{id}/bookings-overview:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getBookingsOverview
      summary: Get one day's bookings with member names, closures and occupancy. Admins only.
      tags: [Bookings, Courts]
      parameters:
        - name: day
          in: query
          description: Club-local date. Defaults to today.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The overview of the day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingsOverview' }

  /bookings:
    get:
      operationId: listBookings
      summary: List my bookings.
      tags: [Bookings, Matches]
      parameters:
        - name: tab
          in: query
          description: >-
            `upcoming` has the active bookings that have not ended, soonest first; `past` has the
            ended and the cancelled ones, latest first.
          schema: { type: string, enum: [upcoming, past], default: upcoming }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of bookings.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
    post:
      operationId: createBooking
      summary: Book a slot.
      description: >-
        403 `BOOKING_REQUIRES_MEMBERSHIP`. 409 `SLOT_TAKEN` with `alternatives` (FreeSlot items),
        `BOOKING_LIMIT_REACHED` with `bookings`, `COURT_CLOSED`. 422 `INVALID_SLOT`,
        `SLOT_STARTED`, `COURT_DISABLED`, `BOOKING_NOT_OPEN`.
      tags: [Bookings]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [courtId, start]
              properties:
                courtId: { $ref: '#/components/schemas/Id' }
                start: { $ref: '#/components/schemas/Instant' }
                memberId:
                  type: string
                  format: uuid
                  description: Books for this member instead of the caller. Admins only.
      responses:
        '201':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }

  /bookings/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: cancelBooking
      summary: Cancel my booking until `cancelUntil`, or as an admin any booking until it ends.
      description: 409 `CANCELLATION_CLOSED`. 422 `CANCELLATION_REASON_REQUIRED`.
      tags: [Bookings, Matches]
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
              schema: { $ref: '#/components/schemas/Booking' }

components:
  schemas:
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
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        clubId: { $ref: '#/components/schemas/Id' }
        clubName: { type: string }
        timeZone: { type: string }
        courtId: { $ref: '#/components/schemas/Id' }
        courtName: { type: string }
        surface: { $ref: '#/components/schemas/CourtSurface' }
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }
        state: { type: string, enum: [booked, cancelled] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        cancelUntil: { $ref: '#/components/schemas/Instant' }
        canCancel: { type: boolean, description: Whether the member can still cancel. }
        cancellationReason:
          type: string
          nullable: true
          description: Set when the club cancelled the booking.
        remindAt: { $ref: '#/components/schemas/Instant' }
        matchId:
          type: string
          format: uuid
          nullable: true
          description: The match that uses the booking.
        opponentName: { type: string, nullable: true }

    Slot:
      type: object
      required: [start, end, status]
      properties:
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }
        status:
          type: string
          enum: [free, booked, mine, past, closed]
          description: '`closed` is a slot within a closure, or after `lastBookableDay`.'
        closureLabel: { type: string }

    FreeSlot:
      type: object
      required: [courtId, courtName, surface, start, end]
      properties:
        courtId: { $ref: '#/components/schemas/Id' }
        courtName: { type: string }
        surface: { $ref: '#/components/schemas/CourtSurface' }
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }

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
        day: { type: string, format: date }
        timeZone: { type: string }
        lastBookableDay: { type: string, format: date }
        maxFutureBookings: { type: integer }
        cancellationCutoffMinutes: { type: integer }
        myBookings:
          type: array
          description: The caller's future bookings at the club, on any day.
          items: { $ref: '#/components/schemas/Booking' }
        courts:
          type: array
          items:
            type: object
            required: [id, name, surface, slots]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              name: { type: string }
              surface: { $ref: '#/components/schemas/CourtSurface' }
              slots: { type: array, items: { $ref: '#/components/schemas/Slot' } }

    BookingsOverview:
      type: object
      required: [day, timeZone, lastBookableDay, occupancyPercent, courts]
      properties:
        day: { type: string, format: date }
        timeZone: { type: string }
        lastBookableDay: { type: string, format: date }
        occupancyPercent:
          type: integer
          description: Booked slots as a percentage of the slots outside closures.
        courts:
          type: array
          description: The active courts, and the disabled ones with a booking on that day.
          items: { $ref: '#/components/schemas/OverviewCourt' }

    OverviewCourt:
      type: object
      required: [id, name, surface, active, occupancyPercent, slots, bookings, closures]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        surface: { $ref: '#/components/schemas/CourtSurface' }
        active: { type: boolean }
        occupancyPercent: { type: integer }
        slots: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        bookings:
          type: array
          items:
            type: object
            required: [id, start, end, userId, memberName]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              start: { $ref: '#/components/schemas/Instant' }
              end: { $ref: '#/components/schemas/Instant' }
              userId: { $ref: '#/components/schemas/Id' }
              memberName: { type: string }
        closures: { type: array, items: { $ref: '#/components/schemas/Closure' } }
