paths:
  /sessions/{sessionId}/invites:
    parameters:
      - $ref: '#/components/parameters/SessionId'
    post:
      operationId: createInvite
      summary: Create an invite link that lasts seven days (hosts)
      requestBody:
        required: false
        content:
          application/json:
            schema: { type: object, additionalProperties: false }
      responses:
        '201':
          description: The invite. Its token is not stored and cannot be read again.
          content:
            application/json:
              schema:
                type: object
                required: [id, createdAt, expiresAt, token, url]
                properties:
                  id: { $ref: '#/components/schemas/Id' }
                  createdAt: { $ref: '#/components/schemas/Timestamp' }
                  expiresAt: { $ref: '#/components/schemas/Timestamp' }
                  token: { type: string }
                  url: { type: string }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listInvites
      summary: List the invite links that still work (hosts)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of invites, newest first.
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
                      required: [id, createdAt, expiresAt]
                      additionalProperties: false
                      properties:
                        id: { $ref: '#/components/schemas/Id' }
                        createdAt: { $ref: '#/components/schemas/Timestamp' }
                        expiresAt: { $ref: '#/components/schemas/Timestamp' }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}/invites/{inviteId}:
    parameters:
      - $ref: '#/components/parameters/SessionId'
      - { name: inviteId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    delete:
      operationId: revokeInvite
      summary: Revoke an invite link (hosts)
      responses:
        '204': { description: The link no longer works. }
        default: { $ref: '#/components/responses/Error' }
  /invites/{token}:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    get:
      operationId: resolveInvite
      summary: Get the session that an invite is for
      responses:
        '200':
          description: Join this session with the token as `inviteToken`.
          content:
            application/json:
              schema:
                type: object
                required: [session]
                properties:
                  session: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /invite/{token}:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    get:
      operationId: getInvitePage
      x-eov-allow-unknown-query-parameters: true
      summary: The page that an invite link opens in a browser
      security: []
      responses:
        '200':
          description: A page with a deep link to the app.
          content:
            text/html: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    InviteToken:
      name: token
      in: path
      required: true
      schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,200}$' }
