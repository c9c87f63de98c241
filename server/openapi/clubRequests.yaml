paths:
  /club-requests:
    get:
      operationId: listClubRequests
      summary: The caller's requests for club access, newest first
      tags: [Clubs]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubRequestPage' }
    post:
      operationId: createClubRequest
      summary: Ask the operator for a club to administer
      description: 'Errors: CLUB_REQUEST_PENDING, INVALID_CONTACT_DETAILS.'
      tags: [Clubs]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [clubName, city, role, contactDetails]
              properties:
                clubName: { type: string, minLength: 1, maxLength: 120 }
                city: { type: string, minLength: 1, maxLength: 120 }
                cityId: { $ref: '#/components/schemas/NullableCityId' }
                role: { type: string, minLength: 1, maxLength: 120 }
                contactDetails:
                  type: string
                  minLength: 1
                  maxLength: 120
                  description: An email address or a phone number
                message: { type: string, maxLength: 2000, default: '' }
      responses:
        '201':
          description: The pending request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubRequest' }
components:
  schemas:
    ClubRequest:
      type: object
      required:
        [
          id,
          clubName,
          city,
          cityId,
          role,
          contactDetails,
          message,
          state,
          rejectionReason,
          clubId,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clubName: { type: string }
        city: { type: string }
        cityId: { $ref: '#/components/schemas/NullableCityId' }
        role: { type: string }
        contactDetails: { type: string }
        message: { type: string }
        state: { type: string, enum: [pending, approved, rejected] }
        rejectionReason: { type: string, nullable: true }
        clubId: { type: string, format: uuid, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ClubRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClubRequest' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
