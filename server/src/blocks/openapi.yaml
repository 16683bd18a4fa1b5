paths:
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the caller has blocked
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of blocked users, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /me/blocks/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: blockUser
      summary: Stop voice, chat, questions and contact requests in both directions
      responses:
        '204': { description: 'The user is blocked, and is not told.' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      summary: Remove the caller's block of a user
      responses:
        '204': { description: The caller has no block of this user. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BlockedUser:
      type: object
      required: [userId, displayName, avatar, createdAt]
      additionalProperties: false
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        avatar: { $ref: '#/components/schemas/AvatarAppearance' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
