paths:
  /location-templates:
    get:
      operationId: listLocationTemplates
      summary: List the scenes that a new location can start from
      responses:
        '200':
          description: Every template, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LocationTemplate' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /location-templates/{templateId}:
    get:
      operationId: getLocationTemplate
      summary: Get a template with its scene and layout
      parameters:
        - name: templateId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TemplateId' }
      responses:
        '200':
          description: The template.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/LocationTemplate'
                  - type: object
                    required: [sceneUrl, sceneSizeBytes, layout]
                    properties:
                      sceneUrl: { type: string }
                      sceneSizeBytes: { type: integer }
                      layout: { type: object, additionalProperties: true }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TemplateId:
      type: string
      enum: [workshop, auditorium, expoHall, central, enterprise, education, creative]
    LocationTemplate:
      type: object
      required: [id, name, description, coverUrl, seatCount]
      properties:
        id: { $ref: '#/components/schemas/TemplateId' }
        name: { type: string }
        description: { type: string }
        coverUrl: { type: string }
        seatCount: { type: integer }
