paths:
  /uploads/{storageKey}:
    put:
      operationId: uploadFile
      summary: Upload the file of a draft or failed content item, and start its conversion
      description: At most 200 MB. The item takes the type that the file's bytes have.
      parameters:
        - {
            name: storageKey,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/ContentItem' }
        default: { $ref: '#/components/responses/Error' }
