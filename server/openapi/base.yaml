openapi: 3.0.3
info:
  title: Volea API
  version: 1.0.0
  description: >-
    JSON is camelCase and instants are ISO 8601 UTC. Lengths count Unicode code points. A list is
    `{ items, nextCursor }`. An error is RFC 9457 problem JSON with a stable `code`. An operation's
    tags are its cache tags: a GET provides them and a write invalidates them. An operation needs a
    profile unless it is public or has `x-allows-new-account`.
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
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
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
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key returns what the first one created.
      schema: { type: string, minLength: 1, maxLength: 200 }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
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
      enum: [amateur, semi_pro, pro]
    Locale:
      type: string
      enum: [en, es]
    AvailabilityBlock:
      type: object
      description: Wall-clock times on a weekday. Day 0 is Sunday.
      required: [day, start, end]
      properties:
        day: { type: integer, minimum: 0, maximum: 6 }
        start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$' }
    PlayerSummary:
      type: object
      required: &playerSummaryRequired [id, displayName, level, isDeleted]
      properties: &playerSummaryProperties
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string, nullable: true, description: Null for a deleted player. }
        level: { type: string, nullable: true, enum: [amateur, semi_pro, pro, null] }
        isDeleted: { type: boolean }
    NullablePlayerSummary:
      type: object
      nullable: true
      required: *playerSummaryRequired
      properties: *playerSummaryProperties
    Problem:
      type: object
      required: [title, status, code]
      additionalProperties: true
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
