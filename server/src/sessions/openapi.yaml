paths:
  /sessions:
    get:
      operationId: listLiveSessions
      summary: List the open hosted sessions that the user may see
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/SessionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSession
      summary: Create a session (plus and enterprise)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [title, locationId, visibility]
              additionalProperties: false
              properties: &settings
                title: { type: string, maxLength: 400, description: 1 to 80 characters. }
                locationId: { $ref: '#/components/schemas/Id' }
                visibility: { $ref: '#/components/schemas/Visibility' }
                password: { type: string, maxLength: 400, description: 4 to 128 characters. }
                maxParticipants: { type: integer, minimum: 2, maximum: 100 }
                persistent: { type: boolean }
                allowNonHostLocation: { type: boolean }
                allowNonHostContent: { type: boolean }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /me/sessions:
    get:
      operationId: listUserSessions
      summary: List the sessions that the user hosts, and the persistent ones that they have joined
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/SessionPage' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}:
    parameters:
      - $ref: '#/components/parameters/SessionId'
    get:
      operationId: getSession
      summary: Get a session that is not closed
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSession
      summary: Change the settings or the location
      description: >-
        A participant who is not the host may send `locationId` alone, when `allowNonHostLocation`
        is true or they are a co-host.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties: *settings
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: endSession
      summary: Close a session for everyone (host)
      responses:
        '204': { description: The session is closed. }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}/join:
    parameters:
      - $ref: '#/components/parameters/SessionId'
    post:
      operationId: joinSession
      summary: Check access and reserve capacity for 30 seconds
      description: >-
        The third wrong password returns `wrong_password` with `retryAfterSeconds`. Until then every
        password returns `rate_limited`. A user who resumes a dropped connection needs no password.
      requestBody: { $ref: '#/components/requestBodies/Join' }
      responses:
        '200': { $ref: '#/components/responses/JoinResult' }
        default: { $ref: '#/components/responses/Error' }
  /locations/{locationId}/join:
    parameters:
      - $ref: '#/components/parameters/LocationId'
    post:
      operationId: joinLocation
      summary: Reserve capacity in a hostless session of a location
      requestBody: { $ref: '#/components/requestBodies/Join' }
      responses:
        '200': { $ref: '#/components/responses/JoinResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    SessionId:
      { name: sessionId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  requestBodies:
    Join:
      required: false
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            properties:
              password: { type: string, maxLength: 400 }
              inviteToken: { type: string, maxLength: 200 }
  responses:
    Session:
      description: The session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    SessionPage:
      description: A page of sessions, newest first.
      content:
        application/json:
          schema:
            type: object
            required: [items, nextCursor]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/Session' } }
              nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JoinResult:
      description: Send `session:join` on a socket connected to `realtimeUrl`.
      content:
        application/json:
          schema:
            type: object
            required: [session, realtimeUrl]
            additionalProperties: false
            properties:
              session: { $ref: '#/components/schemas/Session' }
              realtimeUrl: { type: string }
  schemas:
    Visibility: { type: string, enum: [public, org, private, password] }
    Session:
      type: object
      required:
        [
          id,
          kind,
          title,
          locationId,
          location,
          hostId,
          hostName,
          orgId,
          visibility,
          maxParticipants,
          participantCount,
          persistent,
          allowNonHostLocation,
          allowNonHostContent,
          state,
          lastEmptyAt,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [hostless, hosted, apartment, event] }
        title: { type: string }
        locationId: { $ref: '#/components/schemas/Id' }
        location: { $ref: '#/components/schemas/LocationSummary' }
        hostId: { type: string, format: uuid, nullable: true }
        hostName: { type: string, nullable: true }
        orgId: { type: string, format: uuid, nullable: true }
        visibility: { $ref: '#/components/schemas/Visibility' }
        maxParticipants: { type: integer }
        participantCount: { type: integer }
        persistent: { type: boolean }
        allowNonHostLocation: { type: boolean }
        allowNonHostContent: { type: boolean }
        state: { type: string, enum: [open, empty, closed] }
        lastEmptyAt: { type: string, format: date-time, nullable: true }
