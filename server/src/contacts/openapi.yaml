paths:
  /contacts:
    get:
      operationId: listContacts
      summary: List or search the user's contacts
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/CardPage' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: agreeToContactExchange
      summary: Ask someone in the same session to exchange details, or accept their request
      responses:
        '200': { $ref: '#/components/responses/Card' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: endContactExchange
      summary: Withdraw or decline a request, or remove a contact
      responses:
        '204': { description: Neither user can read the other's details. }
        default: { $ref: '#/components/responses/Error' }
  /contact-requests:
    get:
      operationId: listContactRequests
      summary: List the unanswered requests that the user has received or sent
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/CardPage' }
        default: { $ref: '#/components/responses/Error' }
  /contact-counts:
    get:
      operationId: countContacts
      summary: Count the user's contacts and received requests
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                type: object
                required: [contactCount, receivedRequestCount]
                properties:
                  contactCount: { type: integer }
                  receivedRequestCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    CardPage:
      description: A page of cards, newest first.
      content:
        application/json:
          schema:
            type: object
            required: [items, nextCursor]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/Card' } }
              nextCursor: { $ref: '#/components/schemas/NextCursor' }
