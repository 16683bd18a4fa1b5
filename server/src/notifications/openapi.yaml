paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the user's notifications of the last 90 days
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count the user's unread notifications
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount]
                properties:
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: readNotifications
      summary: Mark the notifications in `ids` as read, or all of them without `ids`
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The notifications are read. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Notification:
      type: object
      required: [id, kind, subjectId, title, message, path, isRead, createdAt]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { type: string, description: For example `eventInvitation` or `recordingReady`. }
        subjectId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        message: { type: string }
        path: { type: string, description: The app path that the notification opens. }
        isRead: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
