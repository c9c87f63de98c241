paths:
  /clubs/{id}/courts:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listCourts
      summary: List the courts of a club, disabled ones included. Members only.
      tags: [Courts]
      responses:
        '200':
          description: Every court, in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Court' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
    post:
      operationId: createCourt
      summary: Add a court. Admins only.
      description: 422 `INVALID_OPENING_HOURS`, `COURT_LIMIT_REACHED`.
      tags: [Courts]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/CourtFields'
                - type: object
                  required: [name, surface, openFrom, openTo, slotMinutes]
      responses:
        '201':
          description: The court.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Court' }

  /courts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateCourt
      summary: Edit, disable or enable a court. Its bookings stay. Admins only.
      description: 422 `INVALID_OPENING_HOURS`.
      tags: [Courts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CourtFields' }
      responses:
        '200':
          description: The court.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Court' }

  /clubs/{id}/court-preview:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: previewCourt
      summary: Preview the slots of unsaved court settings. Admins only.
      tags: [Bookings]
      parameters:
        - name: courtId
          in: query
          description: The court that is being edited.
          schema: { $ref: '#/components/schemas/Id' }
        - name: openFrom
          in: query
          required: true
          schema: { $ref: '#/components/schemas/OpeningTime' }
        - name: openTo
          in: query
          required: true
          schema: { $ref: '#/components/schemas/OpeningTime' }
        - name: slotMinutes
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SlotMinutes' }
        - { name: active, in: query, schema: { type: boolean, default: true } }
      responses:
        '200':
          description: The slots of one day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourtPreview' }

  /clubs/{id}/closures:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listClosures
      summary: List the closures that have not ended, soonest first. Admins only.
      tags: [Courts]
      responses:
        '200':
          description: Every such closure, in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Closure' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
    post:
      operationId: createClosure
      summary: Close courts, cancel the future bookings in the way and notify their members. Admins only.
      description: 422 `INVALID_CLOSURE_PERIOD` with `reason`, `CLOSURE_LIMIT_REACHED`.
      tags: [Courts, Bookings]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosureInput' }
      responses:
        '201':
          description: The closure, with its first period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Closure' }

  /clubs/{id}/closures/preview:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: previewClosure
      summary: Count the bookings that a closure would cancel. Stores nothing. Admins only.
      description: 422 `INVALID_CLOSURE_PERIOD` with `reason`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosureInput' }
      responses:
        '200':
          description: The effect of the closure.
          content:
            application/json:
              schema:
                type: object
                required: [affectedBookingCount]
                properties:
                  affectedBookingCount: { type: integer }

  /closures/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteClosure
      summary: Reopen the courts of a closure. Admins only.
      tags: [Courts]
      parameters:
        - name: periodId
          in: query
          description: Reopens only this week of a weekly closure.
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: The courts are open again. }

components:
  schemas:
    CourtSurface:
      type: string
      enum: [clay, hard, grass, carpet]

    OpeningTime:
      type: string
      description: Wall-clock time in the club's time zone, from 00:00 to 24:00.
      pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00)$'

    SlotMinutes:
      type: integer
      minimum: 30
      maximum: 120

    CourtFields:
      type: object
      properties:
        name: { type: string, maxLength: 40, pattern: '\S' }
        surface: { $ref: '#/components/schemas/CourtSurface' }
        active: { type: boolean }
        openFrom: { $ref: '#/components/schemas/OpeningTime' }
        openTo: { $ref: '#/components/schemas/OpeningTime' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }

    Court:
      type: object
      required: [id, clubId, name, surface, active, openFrom, openTo, slotMinutes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clubId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        surface: { $ref: '#/components/schemas/CourtSurface' }
        active: { type: boolean }
        openFrom: { $ref: '#/components/schemas/OpeningTime' }
        openTo: { $ref: '#/components/schemas/OpeningTime' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }

    CourtPreview:
      type: object
      required: [slots, affectedBookingCount]
      properties:
        slots:
          type: array
          items:
            type: object
            required: [start, end]
            properties:
              start: { $ref: '#/components/schemas/OpeningTime' }
              end: { $ref: '#/components/schemas/OpeningTime' }
        affectedBookingCount:
          type: integer
          description: Future bookings whose slot this change removes.

    ClosureInput:
      type: object
      required: [courtIds, label, start, end]
      properties:
        courtIds:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
        label: { type: string, maxLength: 40, pattern: '\S' }
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }
        repeatUntil:
          type: string
          format: date
          description: Repeats the period weekly, at the same wall-clock times, through this club-local date.

    Closure:
      type: object
      description: A closure with one of its periods.
      required: [id, periodId, courtIds, label, start, end, repeatUntil]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        periodId: { $ref: '#/components/schemas/Id' }
        courtIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        label: { type: string }
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }
        repeatUntil: { type: string, format: date, nullable: true }
