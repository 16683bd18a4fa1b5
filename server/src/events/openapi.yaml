paths:
  /events:
    get:
      operationId: listEvents
      summary: List the live and upcoming events that the user may see, soonest first
      parameters:
        - name: filter
          in: query
          description: >-
            `mine` is `going` and `hosting` together. `past` lists the ended events of `mine`, latest
            first.
          schema: { type: string, enum: [all, going, hosting, mine, past], default: all }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of events. Cancelled events are not listed.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Event' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvent
      summary: Schedule an event and create its session (plus and enterprise)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [title, kind, startsAt, endsAt, locationId, visibility]
              additionalProperties: false
              properties: &details
                title: { type: string, maxLength: 400, description: 1 to 80 characters. }
                description:
                  { type: string, maxLength: 10000, description: At most 2000 characters. }
                kind: { $ref: '#/components/schemas/EventKind' }
                startsAt: { $ref: '#/components/schemas/Timestamp' }
                endsAt: { $ref: '#/components/schemas/Timestamp' }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
                locationId: { $ref: '#/components/schemas/Id' }
                visibility: { $ref: '#/components/schemas/Scope' }
                capacity:
                  { type: integer, minimum: 1, maximum: 99, description: Excludes the host. }
      responses:
        '201': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getEvent
      summary: Get an event in any state
      parameters:
        - $ref: '#/components/parameters/EventInviteToken'
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateEvent
      summary: Change an upcoming or live event, and update its guests' calendars (host)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties: *details
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelEvent
      summary: Cancel an event, close its session and tell its guests (host)
      responses:
        '204': { description: The event is cancelled. }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}/next-occurrence:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getNextEventOccurrence
      summary: Get the default period of a duplicate (host)
      responses:
        '200':
          description: The next future week's period, at the same wall-clock time in `timeZone`.
          content:
            application/json:
              schema:
                type: object
                required: [startsAt, endsAt]
                properties:
                  startsAt: { $ref: '#/components/schemas/Timestamp' }
                  endsAt: { $ref: '#/components/schemas/Timestamp' }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}/join:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: joinEvent
      summary: Reserve capacity in an event's session
      description: >-
        Hosts can join at any time. Others get `event_not_live` outside the entry window, and
        `session_full` when they have no RSVP and the RSVPs hold the remaining capacity.
      requestBody: { $ref: '#/components/requestBodies/Join' }
      responses:
        '200': { $ref: '#/components/responses/JoinResult' }
        default: { $ref: '#/components/responses/Error' }
  /event/{eventId}:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getEventPage
      x-eov-allow-unknown-query-parameters: true
      summary: The page that an event's link opens in a browser
      security: []
      parameters:
        - $ref: '#/components/parameters/EventInviteToken'
      responses:
        '200':
          description: A page with a deep link to the app.
          content:
            text/html: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    EventId:
      { name: eventId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    EventInviteToken:
      name: inviteToken
      in: query
      schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,200}$' }
  responses:
    Event:
      description: The event.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Event' }
  schemas:
    EventKind: { type: string, enum: [meetup, event, training, concert] }
    TimeZone: { type: string, maxLength: 100, description: An IANA name. Emails show times in it. }
    Event:
      type: object
      required:
        [
          id,
          title,
          description,
          kind,
          visibility,
          capacity,
          startsAt,
          endsAt,
          timeZone,
          state,
          locationId,
          location,
          sessionId,
          hostId,
          hostName,
          orgId,
          orgName,
          rsvpCount,
          participantCount,
          isGoing,
          isInvited,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        description: { type: string }
        kind: { $ref: '#/components/schemas/EventKind' }
        visibility: { $ref: '#/components/schemas/Scope' }
        capacity: { type: integer }
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        endsAt: { $ref: '#/components/schemas/Timestamp' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        state: { type: string, enum: [upcoming, live, ended, cancelled] }
        locationId: { type: string, format: uuid, nullable: true }
        location:
          description: Null once the location of an ended or cancelled event is deleted.
          anyOf:
            - $ref: '#/components/schemas/LocationSummary'
            - { type: object, nullable: true, enum: [null] }
        sessionId: { type: string, format: uuid, nullable: true }
        hostId: { type: string, format: uuid, nullable: true }
        hostName: { type: string, nullable: true }
        orgId: { type: string, format: uuid, nullable: true }
        orgName: { type: string, nullable: true }
        rsvpCount: { type: integer }
        participantCount: { type: integer }
        isGoing: { type: boolean }
        isInvited: { type: boolean }
