paths:
  /events/{eventId}/recordings:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: listEventRecordings
      summary: List the recordings of an event that the user may see
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of recordings, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/EventRecording' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}/recordings/{recordingId}/shares:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - $ref: '#/components/parameters/RecordingId'
    post:
      operationId: shareRecordingWithAttendees
      summary: Share a recording with everyone who attended the event (host)
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                sharePrivateItems:
                  type: boolean
                  description: Required, by `confirmation_required`, when it shows the host's private items.
      responses:
        '200':
          description: The number of attendees who gained it.
          content:
            application/json:
              schema:
                type: object
                required: [addedCount]
                properties:
                  addedCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EventRecording:
      type: object
      required: [id, recording, sharing]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        recording: { $ref: '#/components/schemas/Recording' }
        sharing:
          type: object
          nullable: true
          description: Counts of attendees. Null unless the caller hosts the event and owns the recording.
          required: [sharedCount, unsharedCount]
          properties:
            sharedCount: { type: integer }
            unsharedCount: { type: integer }
