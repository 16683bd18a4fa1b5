paths:
  /upgrade-requests:
    post:
      operationId: requestUpgrade
      summary: Ask the caller's admins, or the operators, for a higher tier
      requestBody:
        required: false
        content:
          application/json:
            schema: { type: object, additionalProperties: false }
      responses:
        '201':
          description: The pending request. A user has at most one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpgradeRequest' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listUpgradeRequests
      summary: List the pending requests (admins and operators)
      parameters:
        - $ref: '#/components/parameters/ManagerRole'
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
                  items: { type: array, items: { $ref: '#/components/schemas/UpgradeRequest' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /upgrade-requests/{requestId}/approve:
    parameters:
      - $ref: '#/components/parameters/UpgradeRequestId'
    post:
      operationId: approveUpgradeRequest
      summary: Grant a tier (admins and operators)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [tier]
              additionalProperties: false
              properties:
                tier: { type: string, enum: [plus, enterprise] }
      responses:
        '204': { description: The user has the tier. }
        default: { $ref: '#/components/responses/Error' }
  /upgrade-requests/{requestId}/decline:
    parameters:
      - $ref: '#/components/parameters/UpgradeRequestId'
    post:
      operationId: declineUpgradeRequest
      summary: Decline a request (admins and operators)
      requestBody:
        required: false
        content:
          application/json:
            schema: { type: object, additionalProperties: false }
      responses:
        '204': { description: The request is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    UpgradeRequestId:
      { name: requestId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    UpgradeRequest:
      type: object
      required: [id, orgId, requestedAt, user]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { type: string, format: uuid, nullable: true }
        requestedAt: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/AccountSummary' }
