paths:
  /props:
    get:
      operationId: listProps
      summary: List the prop kit
      responses:
        '200':
          description: Every prop, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Prop' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /assets/props/{fileName}:
    get:
      operationId: getPropFile
      summary: Download the model or thumbnail of a prop
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema: { type: string, pattern: '^\w+\.(glb|png)$' }
        - $ref: '#/components/parameters/AssetVersion'
      responses:
        '200':
          description: The file.
          content:
            model/gltf-binary: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Prop:
      type: object
      description: A catalog entry of docs/props.md, with the URLs of its files.
      required: [id, name, category, triangleCount, drawCallCount, size, modelUrl, thumbnailUrl]
      properties:
        id: { type: string }
        name: { type: string }
        category: { type: string }
        triangleCount: { type: integer }
        drawCallCount: { type: integer }
        size: { type: object, additionalProperties: { type: number } }
        obstacles: { type: array, items: { type: object, additionalProperties: true } }
        surfaces: { type: array, items: { type: object, additionalProperties: true } }
        seats: { type: array, items: { type: object, additionalProperties: true } }
        screens: { type: array, items: { type: object, additionalProperties: true } }
        modelUrl: { type: string }
        thumbnailUrl: { type: string }
