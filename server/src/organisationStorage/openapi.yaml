paths:
  /organisation/storage:
    get:
      operationId: getOrganisationStorage
      summary: Get the storage that the members' uploads use (admins)
      responses:
        '200':
          description: The totals of all members, and the 20 members who use the most.
          content:
            application/json:
              schema:
                type: object
                required: [usedBytes, sharedBytes, quotaBytes, largestOwners]
                additionalProperties: false
                properties:
                  usedBytes: { type: integer }
                  sharedBytes: { type: integer, description: The part in org-scoped items. }
                  quotaBytes: { type: integer }
                  largestOwners:
                    type: array
                    items:
                      type: object
                      required: [user, usedBytes]
                      additionalProperties: false
                      properties:
                        user: { $ref: '#/components/schemas/AccountSummary' }
                        usedBytes: { type: integer }
        default: { $ref: '#/components/responses/Error' }
