paths:
  /friends:
    get:
      operationId: listFriends
      summary: The caller's friends, by name.
      tags: [Friends]
      parameters:
        - { name: name, in: query, schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of friends.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendPage' }
  /friend-requests:
    get:
      operationId: listFriendRequests
      summary: Received requests, then sent ones, each newest first.
      tags: [Friends]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the other players.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendPage' }
  /friend-suggestions:
    get:
      operationId: listFriendSuggestions
      summary: Up to 10 recent opponents with no friendship or request.
      tags: [Friends]
      responses:
        '200':
          description: The players, most recent first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendList' }
  /friend-candidates:
    get:
      operationId: listFriendCandidates
      summary: A name search of all players, nearest first.
      tags: [Friends]
      parameters:
        - { name: name, in: query, required: true, schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of players.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendPage' }
  /friends/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: addFriend
      summary: Sends a friend request, or accepts the other player's.
      description: 'Error codes: PLAYER_NOT_FOUND, CANNOT_TARGET_SELF, DAILY_FRIEND_REQUEST_LIMIT_REACHED.'
      tags: &friendshipTags [Friends, Players, Matches, Events, Notifications]
      responses:
        '200':
          description: The friendship after the call.
          content:
            application/json:
              schema:
                type: object
                required: [friendship]
                properties:
                  friendship: { type: string, enum: [sent, accepted] }
    delete:
      operationId: removeFriend
      summary: Ends a friendship, or declines or withdraws a request.
      tags: *friendshipTags
      responses:
        '204':
          description: The players have no friendship or request.
  /friends/{userId}/accept:
    parameters:
      - $ref: '#/components/parameters/UserId'
    post:
      operationId: acceptFriendRequest
      summary: Accepts a request, and never sends one.
      description: 'Error codes: PLAYER_NOT_FOUND, NO_FRIEND_REQUEST.'
      tags: *friendshipTags
      responses:
        '204':
          description: The players are friends.
components:
  parameters:
    UserId:
      name: userId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
  schemas:
    FriendListItem:
      allOf:
        - $ref: '#/components/schemas/PlayerSummary'
        - type: object
          required: [city, friendship]
          properties:
            city: { type: string }
            friendship: { type: string, enum: [none, sent, received, accepted] }
    FriendList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FriendListItem' } }
    FriendPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FriendListItem' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
