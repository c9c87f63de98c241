paths:
  /cities:
    get:
      operationId: listCities
      summary: Suggests cities for typed text, which may be "city, region" or "city, country".
      description: >-
        Cities in `timeZone` come first, then exact matches, then the largest. Saving the text
        without a `cityId` resolves to the first item that has `isExactMatch`.
      x-allows-new-account: true
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 120 }
        - name: timeZone
          in: query
          schema: { $ref: '#/components/schemas/TimeZoneName' }
      responses:
        '200':
          description: At most 8 suggestions, named in the caller's locale. There is no second page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/City' }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
components:
  schemas:
    NullableCityId:
      type: string
      nullable: true
      pattern: '^[0-9]{1,9}$'
    City:
      type: object
      required: [id, name, region, countryCode, country, lat, lon, timeZone, isExactMatch]
      properties:
        id: { type: string }
        name: { type: string }
        region: { type: string }
        countryCode: { type: string }
        country: { type: string }
        lat: { type: number }
        lon: { type: number }
        timeZone: { type: string }
        isExactMatch: { type: boolean }
