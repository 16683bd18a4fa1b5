paths:
  /audit-log:
    get:
      operationId: listAuditEntries
      summary: List administrative changes (admins and operators)
      parameters:
        - $ref: '#/components/parameters/ManagerRole'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AuditEntry:
      type: object
      required: [id, action, actorKind, actor, subject, details, createdAt]
      additionalProperties: false
      properties:
        id: { type: integer }
        action: { type: string }
        actorKind: { type: string, enum: [user, commandLine, server] }
        actor: { $ref: '#/components/schemas/AccountSummary' }
        subject: { $ref: '#/components/schemas/AccountSummary' }
        details: { type: object, additionalProperties: true }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
