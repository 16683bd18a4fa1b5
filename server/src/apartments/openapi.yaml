paths:
  /me/apartment/join:
    post:
      operationId: joinApartment
      summary: Join the private session of the user's own apartment (plus and enterprise)
      description: Returns `forbidden` while the `apartment` flag is off.
      requestBody: { $ref: '#/components/requestBodies/Join' }
      responses:
        '200': { $ref: '#/components/responses/JoinResult' }
        default: { $ref: '#/components/responses/Error' }
