paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that this node is ready
      security: []
      responses:
        '200':
          description: The node accepts requests and reaches the database.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ready] }
        default: { $ref: '#/components/responses/Error' }
