paths:
  /clubs/{id}/member-imports/preview:
    post:
      operationId: previewMemberImport
      summary: Classify the rows of a member list, and store nothing (admin)
      description: >-
        The list is a CSV or .xlsx file, or pasted text, of at most 2 MB, 20 MB unpacked and 5,000
        rows. Errors: MEMBER_LIST_TOO_LARGE, MEMBER_LIST_TOO_MANY_ROWS, MEMBER_LIST_UNSUPPORTED,
        MEMBER_LIST_EMPTY, MEMBER_LIST_UNCLOSED_QUOTE (with rowNumber), MEMBER_LIST_NO_NAME_COLUMN,
        MEMBER_LIST_PARTIAL_NAMES and MEMBER_LIST_REPEATED_COLUMN (with heading).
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
              required: [text]
              properties:
                text: { type: string }
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The rows, in the list's order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberImportPreview' }
  /clubs/{id}/member-imports:
    post:
      operationId: importMembers
      summary: Add the selected players and invite the other rows, in one transaction (admin)
      description: >-
        Takes the previewed list again, because the server keeps no copy of it. Errors: those of
        previewMemberImport, and INVALID_IMPORT_SELECTION (with rowNumber).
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
              required: [text, selections]
              properties:
                text: { type: string }
                selections:
                  type: array
                  maxItems: 5000
                  items: { $ref: '#/components/schemas/MemberImportSelection' }
          multipart/form-data:
            schema:
              type: object
              required: [file, selections]
              properties:
                file: { type: string, format: binary }
                selections:
                  type: array
                  maxItems: 5000
                  items: { $ref: '#/components/schemas/MemberImportSelection' }
      responses:
        '200':
          description: The outcome
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberImportResult' }
components:
  schemas:
    MemberImportSelection:
      type: object
      description: >-
        The admin's choice for a row with candidates; a null userId invites the row instead. With no
        selection, a member row keeps its candidate and any other row is invited. A multipart body
        has the array of selections as JSON text.
      additionalProperties: false
      required: [rowNumber, userId]
      properties:
        rowNumber: { type: integer, minimum: 1, maximum: 10000000 }
        userId: { type: string, format: uuid, nullable: true }
    MemberImportRow:
      type: object
      required: [rowNumber, name, memberNumber, status, candidates]
      properties:
        rowNumber: { type: integer, description: The row's number in a spreadsheet application }
        name: { type: string }
        memberNumber: { type: string, nullable: true }
        status:
          type: string
          enum: [member, invited, match, ambiguous, new, duplicate, unreadable]
        candidates: { type: array, items: { $ref: '#/components/schemas/MemberCandidate' } }
        recognizedName:
          type: string
          description: For member and invited, the name that the club already has
        otherRowNumber:
          type: integer
          description: For duplicate and numberConflict, the row that is imported
        cause:
          type: string
          description: For unreadable
          enum: [missingName, invalidName, severalNames, nameTooLong, numberTooLong, numberConflict]
    MemberImportPreview:
      type: object
      required: [rows, sheetName]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/MemberImportRow' } }
        sheetName:
          type: string
          nullable: true
          description: The sheet that was read, when the workbook has several with data
    MemberImportResult:
      type: object
      required: [addedCount, invitedCount, skippedCount, listWithLinks]
      properties:
        addedCount: { type: integer }
        invitedCount: { type: integer }
        skippedCount: { type: integer }
        listWithLinks: { $ref: '#/components/schemas/CsvFile' }
