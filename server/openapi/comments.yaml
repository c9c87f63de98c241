paths:
  /matches/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listComments
      summary: A match's comments, newest first.
      description: 'Error codes: COMMENTS_NOT_ALLOWED.'
      tags: [Comments]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of comments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
    post:
      operationId: createComment
      description: 'Error codes: COMMENTS_NOT_ALLOWED.'
      tags: [Comments]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string, minLength: 1, maxLength: 300 }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
  /comments/{id}:
    delete:
      operationId: deleteComment
      summary: Deletes one of the caller's comments.
      tags: [Comments]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The comment is deleted.
components:
  schemas:
    Comment:
      type: object
      required: [id, matchId, authorId, author, text, createdAt, idempotencyKey]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        matchId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        author: { $ref: '#/components/schemas/PlayerSummary' }
        text: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        idempotencyKey:
          description: Lets the author recognize a comment whose response was lost. Null for others.
          type: string
          nullable: true
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
