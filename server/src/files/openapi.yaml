paths:
  /files/{kind}/{resourceId}/{fileName}:
    get:
      operationId: getFile
      summary: Download a file by a signed URL that another operation returned
      description: Supports one byte range. The viewer's access is checked on every request.
      security: []
      parameters:
        - { name: kind, in: path, required: true, schema: { type: string } }
        - {
            name: resourceId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - { name: fileName, in: path, required: true, schema: { type: string } }
        - { name: viewer, in: query, required: true, schema: { type: string } }
        - { name: expires, in: query, required: true, schema: { type: integer } }
        - { name: signature, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The file.
          content:
            '*/*': { schema: { type: string, format: binary } }
        '206':
          description: The requested range.
          content:
            '*/*': { schema: { type: string, format: binary } }
        '304': { description: The cached copy is current. }
        '416': { description: The range starts after the end of the file. }
        default: { $ref: '#/components/responses/Error' }
