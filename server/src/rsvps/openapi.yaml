paths:
  /events/{eventId}/rsvp:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: createRsvp
      summary: Hold capacity at an event and receive a calendar invitation
      description: Returns `event_full` when no capacity is left. A repeated RSVP changes nothing.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                inviteToken: { type: string, maxLength: 200 }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelRsvp
      summary: Cancel an RSVP and its calendar invitation
      responses:
        '204': { description: The user has no RSVP. }
        default: { $ref: '#/components/responses/Error' }
