paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: The inbox, newest first, in the caller's locale and time zone.
      tags: [Notifications]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Notification' }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /notifications/unread-counts:
    get:
      operationId: getUnreadCounts
      tags: [Notifications]
      responses:
        '200':
          description: The badges. Only the 100 newest unread notifications are counted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCounts' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks notifications as read; all of them when the body has no filter.
      tags: [Notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids:
                  type: array
                  maxItems: 100
                  items: { $ref: '#/components/schemas/Id' }
                tab: { $ref: '#/components/schemas/NotificationTab' }
      responses:
        '204':
          description: Marked.
components:
  schemas:
    NotificationCategory:
      type: string
      enum:
        - invitation
        - matchUpdate
        - resultToValidate
        - dispute
        - resultValidated
        - comment
        - friend
        - club
        - bookingReminder
        - bookingUpdate
        - nearbyEvent
        - savedEvent
    NotificationTab:
      type: string
      enum: [Home, Find, Matches, Clubs, Profile]
    Notification:
      type: object
      description: Also the payload of a push and of the `notification` socket event.
      required:
        [id, type, category, tab, actor, title, body, link, actions, isRead, shouldAlert, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { type: string }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        tab: { $ref: '#/components/schemas/NotificationTab' }
        actor: { $ref: '#/components/schemas/NullablePlayerSummary' }
        title: { type: string }
        body: { type: string }
        link: { type: string, description: The app path of its subject. }
        actions:
          type: array
          description: Buttons; empty once the subject has been answered.
          items: { $ref: '#/components/schemas/NotificationAction' }
        isRead: { type: boolean }
        shouldAlert:
          type: boolean
          description: Unread and not in a muted category, so background fetch displays it.
        createdAt: { $ref: '#/components/schemas/Instant' }
    NotificationAction:
      type: object
      description: Pressing the button POSTs `body` to the API path `path`.
      required: [id, title, path]
      properties:
        id: { type: string }
        title: { type: string }
        path: { type: string }
        body: { type: object, additionalProperties: true }
    UnreadCounts:
      type: object
      required: [total, byTab]
      properties:
        total: { type: integer }
        byTab:
          type: object
          required: [Home, Find, Matches, Clubs, Profile]
          properties:
            Home: { type: integer }
            Find: { type: integer }
            Matches: { type: integer }
            Clubs: { type: integer }
            Profile: { type: integer }
    HomeNotificationsSections:
      type: object
      required: [unreadNotificationCount]
      properties:
        unreadNotificationCount: { type: integer }
