paths:
  /reports:
    post:
      operationId: createReport
      summary: Report a user, message, content item or AI reply that the caller can see
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, targetId, reason]
              additionalProperties: false
              properties:
                kind: { $ref: '#/components/schemas/ReportKind' }
                targetId: { $ref: '#/components/schemas/Id' }
                reason: { $ref: '#/components/schemas/ReportReason' }
                note: { type: string, description: At most 500 characters. }
      responses:
        '204': { description: The report is queued. A repeated report updates the open one. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listReports
      summary: List the open reports that the caller handles (admins and operators)
      parameters:
        - $ref: '#/components/parameters/ManagerRole'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reports, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Report' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{reportId}/resolve:
    parameters:
      - { name: reportId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    post:
      operationId: resolveReport
      summary: Close a report (admins and operators)
      description: >-
        `remove` deletes the message or content item. `suspend` does that too, and suspends the
        reported user. Both close the target's other reports.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [action]
              additionalProperties: false
              properties:
                action: { type: string, enum: [dismiss, remove, suspend] }
      responses:
        '204': { description: The report and its evidence are deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReportKind:
      type: string
      description: The `targetId` of an `aiReply` is its `promptId`.
      enum: [user, message, content, aiReply]
    ReportReason: { type: string, enum: [harassment, hate, explicit, spam, other] }
    Report:
      type: object
      description: It never names the reporter.
      required:
        - id
        - kind
        - targetId
        - reason
        - note
        - reportedUser
        - sessionTitle
        - evidenceText
        - evidenceQuestion
        - thumbnailUrl
        - createdAt
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ReportKind' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }
        reportedUser: { $ref: '#/components/schemas/AccountSummary' }
        sessionTitle: { type: string, nullable: true }
        evidenceText:
          type: string
          description: The display name, message, title or reply at the time of the report.
        evidenceQuestion: { type: string, nullable: true, description: The prompt of an AI reply. }
        thumbnailUrl: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
