paths:
  /events/{eventId}/invitations:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: inviteEventGuests
      summary: Invite up to 200 addresses by email, and at most 500 a day (host)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [emails]
              additionalProperties: false
              properties:
                emails:
                  { type: string, maxLength: 50000, description: Addresses as typed or pasted. }
      responses:
        '201':
          description: An address that was already invited gets no second email.
          content:
            application/json:
              schema:
                type: object
                required: [invitedCount, alreadyInvitedCount]
                properties:
                  invitedCount: { type: integer }
                  alreadyInvitedCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}/guests:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: listEventGuests
      summary: List those who are going, then those who are only invited (host)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of guests.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/EventGuest' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}/guests/{guestId}:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - { name: guestId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    delete:
      operationId: removeEventGuest
      summary: Withdraw a guest's invitation and RSVP (host)
      responses:
        '204': { description: The guest is removed. }
        default: { $ref: '#/components/responses/Error' }
  /events/{eventId}/invite-link:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getEventInviteLink
      summary: Get the link to share (host)
      responses:
        '200':
          description: Only a private event has a token, which other calls take as `inviteToken`.
          content:
            application/json:
              schema:
                type: object
                required: [url, token]
                properties:
                  url: { type: string }
                  token: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: resetEventInviteLink
      summary: Replace the link's token (host)
      responses:
        '204': { description: The previous link no longer works. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EventGuest:
      type: object
      description: '`displayName` and `avatar` are null unless the guest is going.'
      required: [id, email, isGoing, displayName, avatar]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        isGoing: { type: boolean }
        displayName: { type: string, nullable: true }
        avatar: { $ref: '#/components/schemas/AvatarAppearance' }
