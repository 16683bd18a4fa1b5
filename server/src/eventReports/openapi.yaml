paths:
  /events/{eventId}/report:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getEventReport
      summary: Get an event's attendance, poll results and questions (host)
      responses:
        '200':
          description: The report so far.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventReport' }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}/attendance.csv:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getAttendanceCsv
      summary: Download one row for each attendee, with their minutes (host)
      responses:
        '200':
          description: UTF-8 with a byte order mark. Times are in the event's time zone.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EventReport:
      type: object
      required: [title, peakAttendeeCount, timeline, attendees, polls, questions]
      additionalProperties: false
      properties:
        title: { type: string }
        peakAttendeeCount: { type: integer }
        timeline:
          type: array
          description: At most 100 consecutive steps, each with the most people present at once.
          items:
            type: object
            required: [startsAt, endsAt, attendeeCount]
            properties:
              startsAt: { $ref: '#/components/schemas/Timestamp' }
              endsAt: { $ref: '#/components/schemas/Timestamp' }
              attendeeCount: { type: integer }
        attendees: { type: array, items: { $ref: '#/components/schemas/ReportAttendee' } }
        polls: { type: array, items: { $ref: '#/components/schemas/Poll' } }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' } }
    ReportAttendee:
      type: object
      required: [id, displayName, avatar, email, isHost, minuteCount]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        avatar: { $ref: '#/components/schemas/AvatarAppearance' }
        email: { type: string, nullable: true, description: Null for an erased person. }
        isHost: { type: boolean }
        minuteCount: { type: integer, description: Summed over all connections. }
    Poll:
      type: object
      required: [id, question, options, voteCounts, ownOptionIndex, isOpen, createdAt]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        question: { type: string }
        options: { type: array, items: { type: string } }
        voteCounts: { type: array, items: { type: integer } }
        ownOptionIndex: { type: integer, nullable: true, description: Null in a report. }
        isOpen: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Question:
      type: object
      required:
        [
          id,
          authorId,
          authorName,
          authorAvatar,
          text,
          createdAt,
          isAnswered,
          upvoteCount,
          isUpvoted,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string }
        authorAvatar: { $ref: '#/components/schemas/AvatarAppearance' }
        text: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        isAnswered: { type: boolean }
        upvoteCount: { type: integer }
        isUpvoted: { type: boolean }
