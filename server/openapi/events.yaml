paths:
  /events:
    get:
      operationId: listEvents
      summary: Lists upcoming and running events around a point, by start time.
      description: >-
        A cancelled event is listed only for the players who saved it. The list is empty when
        neither the request nor the profile has coordinates, unless `saved` is true.
      tags: [Events]
      parameters:
        - &lat
          name: lat
          in: query
          description: Goes with `lon`. Defaults to the profile's coordinates.
          schema: &latitude { type: number, minimum: -90, maximum: 90 }
        - &lon
          name: lon
          in: query
          schema: &longitude { type: number, minimum: -180, maximum: 180 }
        - &km
          name: km
          in: query
          description: Defaults to the profile's radius.
          schema: { type: number, minimum: 1, maximum: 200 }
        - &kind
          name: kind
          in: query
          schema: { $ref: '#/components/schemas/EventKind' }
        - &dates
          name: dates
          in: query
          schema: { type: string, enum: [weekend, next30Days] }
        - &query
          name: query
          in: query
          description: Words to find in the title, the description or the club's name.
          allowReserved: true
          schema: { type: string, maxLength: 120 }
        - &saved
          name: saved
          in: query
          description: Only the caller's saved events, at any distance.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
  /nearest-event:
    get:
      operationId: getNearestEvent
      summary: Locates the nearest event that matches the filters, up to 1,000 km away.
      tags: [Events]
      parameters: [*lat, *lon, *kind, *dates, *query]
      responses:
        '200':
          description: The event's location, or null when there is none.
          content:
            application/json:
              schema:
                type: object
                required: [location]
                properties:
                  location:
                    type: object
                    nullable: true
                    required: [city, lat, lon, distanceKm]
                    properties:
                      city: { type: string }
                      lat: { type: number }
                      lon: { type: number }
                      distanceKm: { type: number }
  /event-map:
    get:
      operationId: getEventMap
      summary: Returns the first 200 matching events and the nearest 100 clubs.
      tags: [Events, Clubs]
      parameters: [*lat, *lon, *km, *kind, *dates, *query, *saved]
      responses:
        '200':
          description: The events and clubs to show as pins.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventMap' }
  /events/{id}:
    get:
      operationId: getEvent
      summary: Returns an event with the friends who saved it and the club's other events.
      tags: [Events]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: &eventResponses
        '200': &eventResponse
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventDetail' }
    put:
      operationId: updateEvent
      summary: Replaces an event's fields and notifies the players who saved it. Admins only.
      description: Fails as `createEvent` does, or with 409 `EVENT_CANCELLED` or `EVENT_ENDED`.
      tags: [Events]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: &eventBody
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses: *eventResponses
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      summary: Cancels an event and notifies the players who saved it. Admins only.
      description: Fails with 409 `EVENT_CANCELLED` or `EVENT_ENDED`.
      tags: [Events]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: *eventResponses
  /events/{id}/save:
    put:
      operationId: saveEvent
      summary: Saves an event for the caller.
      description: Fails with 409 `EVENT_CANCELLED` or `EVENT_ENDED`.
      tags: [Events]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: *eventResponses
    delete:
      operationId: unsaveEvent
      summary: Removes an event from the caller's saved events.
      tags: [Events]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: *eventResponses
  /events/{id}/calendar-link:
    post:
      operationId: createEventCalendarLink
      summary: Creates a short-lived URL that serves the event as `text/calendar`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '201':
          description: The URL to open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarLink' }
  /clubs/{id}/events:
    get:
      operationId: listClubEvents
      summary: Lists a club's upcoming events by start time, or its past events latest first.
      description: Admins also get the cancelled events.
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: period
          in: query
          schema: { type: string, enum: [upcoming, past], default: upcoming }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubEventPage' }
    post:
      operationId: createEvent
      summary: Posts an event. Admins only.
      description: >-
        Fails with 422 and the `field` at fault: `EVENT_TITLE_REQUIRED`, `EVENT_START_IN_PAST`,
        `EVENT_END_BEFORE_START`, `EVENT_TOO_FAR_AHEAD`, `INVALID_SIGNUP_URL` or
        `INCOMPLETE_COORDINATES`.
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: *eventBody
      responses:
        '201': *eventResponse
components:
  schemas:
    EventKind:
      type: string
      enum: [tournament, clinic, event]
    EventInput:
      type: object
      required: [kind, title, startsAt]
      properties:
        kind: { $ref: '#/components/schemas/EventKind' }
        title: { type: string, maxLength: 120 }
        description: { type: string, maxLength: 2000 }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { type: string, format: date-time, nullable: true }
        lat: *latitude
        lon: *longitude
        address:
          type: string
          maxLength: 120
          description: Goes with `lat` and `lon`. Without them the event is at the club.
        signupUrl: { type: string, maxLength: 2000, nullable: true }
    EventPin:
      type: object
      required: [id, clubId, clubName, timeZone, kind, title, startsAt, status, lat, lon]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clubId: { $ref: '#/components/schemas/Id' }
        clubName: { type: string }
        timeZone: { type: string }
        kind: { $ref: '#/components/schemas/EventKind' }
        title: { type: string }
        startsAt: { $ref: '#/components/schemas/Instant' }
        status: { type: string, enum: [upcoming, running, ended, cancelled] }
        lat: { type: number }
        lon: { type: number }
    EventSummary:
      allOf:
        - $ref: '#/components/schemas/EventPin'
        - type: object
          required: [city, endsAt, distanceKm, isSaved]
          properties:
            city: { type: string }
            endsAt: { type: string, format: date-time, nullable: true }
            distanceKm: { type: number, nullable: true, description: Null without coordinates. }
            isSaved: { type: boolean }
    ClubEvent:
      allOf:
        - $ref: '#/components/schemas/EventSummary'
        - type: object
          required: [description, address, hasOwnLocation, signupUrl, saveCount]
          properties:
            description: { type: string }
            address: { type: string }
            hasOwnLocation: { type: boolean }
            signupUrl: { type: string, nullable: true }
            saveCount: { type: integer }
    EventDetail:
      allOf:
        - $ref: '#/components/schemas/ClubEvent'
        - type: object
          required: [shareUrl, canManage, savedByFriends, otherEvents]
          properties:
            shareUrl: { type: string }
            canManage: { type: boolean }
            savedByFriends:
              type: array
              maxItems: 50
              items: { $ref: '#/components/schemas/PlayerSummary' }
            otherEvents:
              type: array
              maxItems: 3
              items: { $ref: '#/components/schemas/EventSummary' }
    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EventSummary' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ClubEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClubEvent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    EventMap:
      type: object
      required: [events, hasMoreEvents, clubs]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/EventPin' } }
        hasMoreEvents: { type: boolean }
        clubs:
          type: array
          items:
            type: object
            required: [id, name, address, city, lat, lon]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              name: { type: string }
              address: { type: string }
              city: { type: string }
              lat: { type: number }
              lon: { type: number }
    HomeEventsSections:
      type: object
      required: [events]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/EventSummary' } }
