paths:
  /suspensions:
    get:
      operationId: listSuspensions
      summary: List the suspensions that the caller can lift (admins and operators)
      parameters:
        - $ref: '#/components/parameters/ManagerRole'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of suspensions, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Suspension' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /suspensions/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: suspendMember
      summary: Suspend a member of the caller's organisation (admins)
      responses:
        '204': { description: The member is suspended and disconnected. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: liftSuspension
      summary: Lift a suspension (admins and operators)
      description: An admin cannot lift an operator's suspension.
      responses:
        '204': { description: The account is active again. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Suspension:
      type: object
      required: [userId, createdAt, user]
      additionalProperties: false
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/AccountSummary' }
