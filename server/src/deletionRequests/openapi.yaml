paths:
  /deletion-requests:
    post:
      operationId: requestDeletion
      summary: Ask for the caller's data to be deleted
      x-allow-inactive-account: true
      requestBody:
        required: false
        content:
          application/json:
            schema: { type: object, additionalProperties: false }
      responses:
        '201':
          description: The request. Every access token of the caller is revoked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listDeletionRequests
      summary: List deletion requests (admins and operators)
      parameters:
        - $ref: '#/components/parameters/ManagerRole'
        - { name: state, in: query, schema: { type: string, enum: [pending, done] } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /deletion-requests/{requestId}/complete:
    parameters:
      - $ref: '#/components/parameters/DeletionRequestId'
    post:
      operationId: completeDeletionRequest
      summary: Erase the user's data (admins and operators)
      requestBody:
        required: false
        content:
          application/json:
            schema: { type: object, additionalProperties: false }
      responses:
        '200':
          description: The completed request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-request:
    get:
      operationId: getOwnDeletionRequest
      summary: Get the caller's pending request
      x-allow-inactive-account: true
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelDeletionRequest
      summary: Cancel the caller's pending request
      x-allow-inactive-account: true
      responses:
        '204': { description: The request is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    DeletionRequestId:
      { name: requestId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    DeletionRequest:
      type: object
      required: [id, userId, orgId, state, requestedAt, dueAt, completedAt, user]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        orgId: { type: string, format: uuid, nullable: true }
        state: { type: string, enum: [pending, done] }
        requestedAt: { $ref: '#/components/schemas/Timestamp' }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
        completedAt: { type: string, format: date-time, nullable: true }
        user: { $ref: '#/components/schemas/AccountSummary' }
