paths:
  /flags:
    get:
      operationId: getFlags
      summary: Get the feature flags
      responses:
        '200':
          description: The state of each flag.
          content:
            application/json:
              schema:
                type: object
                required: [apartment]
                properties:
                  apartment: { type: boolean }
        default: { $ref: '#/components/responses/Error' }
