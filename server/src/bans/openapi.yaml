paths:
  /sessions/{sessionId}/bans:
    parameters:
      - $ref: '#/components/parameters/SessionId'
    post:
      operationId: banUser
      summary: Kick a user and ban them from the session (hosts)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [userId]
              additionalProperties: false
              properties:
                userId: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: The user is banned. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listBans
      summary: List the banned users (hosts)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of bans.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required: [userId, displayName, avatar, createdAt]
                      additionalProperties: false
                      properties:
                        userId: { $ref: '#/components/schemas/Id' }
                        displayName: { type: string }
                        avatar: { $ref: '#/components/schemas/AvatarAppearance' }
                        createdAt: { $ref: '#/components/schemas/Timestamp' }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}/bans/{userId}:
    parameters:
      - $ref: '#/components/parameters/SessionId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: unbanUser
      summary: Lift a ban (hosts)
      responses:
        '204': { description: The user can join again. }
        default: { $ref: '#/components/responses/Error' }
