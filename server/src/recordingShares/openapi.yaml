paths:
  /recordings/{recordingId}/shares:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
    get:
      operationId: listRecordingShares
      summary: List whom the host has shared a recording with, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of shares.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RecordingShare' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: shareRecording
      summary: Share a ready recording by email address
      description: The response is the same whether or not an address has an account.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [emails]
              additionalProperties: false
              properties:
                emails: { type: string, description: Up to 200 addresses as typed or pasted. }
                sharePrivateItems: { $ref: '#/components/schemas/SharePrivateItems' }
      responses:
        '200':
          description: The number of addresses that did not already have a share.
          content:
            application/json:
              schema:
                type: object
                required: [addedCount]
                additionalProperties: false
                properties:
                  addedCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /recordings/{recordingId}/shares/{shareId}:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
      - { name: shareId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    delete:
      operationId: revokeRecordingShare
      summary: Stop sharing a recording with one recipient
      responses:
        '204': { description: The share no longer exists. }
        default: { $ref: '#/components/responses/Error' }
  /recording/{recordingId}:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
    get:
      operationId: getRecordingPage
      x-eov-allow-unknown-query-parameters: true
      summary: The page that a recording's link opens in a browser
      security: []
      responses:
        '200':
          description: A page with a deep link to the app.
          content:
            text/html: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    RecordingShare:
      type: object
      description: A share by address has only `email`, and a share with a user only `displayName`.
      required: [id, email, displayName]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string, nullable: true }
        displayName: { type: string, nullable: true }
