openapi: 3.0.3
info:
  title: Rotunda API
  version: 1.0.0
  description: >-
    An error is `{ error, message }`. A record that the caller may not see returns 404. A list is
    `{ items, nextCursor }`, paged by `cursor` and `limit`. Text lengths count code points after
    trimming.
security:
  - bearerAuth: []
paths: {}
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 30 }
    Search:
      name: search
      in: query
      allowEmptyValue: true
      allowReserved: true
      schema: { type: string, maxLength: 100 }
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Id: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    Scope: { type: string, enum: [public, org, private] }
    Error:
      type: object
      required: [error, message]
      additionalProperties: false
      properties:
        error: { type: string, description: A code from `protocol/errorCodes.js`. }
        message: { type: string }
        retryAfterSeconds: { type: integer, description: Also sent as `Retry-After`. }
        details: { type: object, additionalProperties: true }
