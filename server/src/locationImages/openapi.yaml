paths:
  /locations/{locationId}/images/{fileName}:
    get:
      operationId: getLocationImage
      summary: Download the cover or logo of a location
      description: Unless the location is public, the request needs the bearer token of a user with access.
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - { name: fileName, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        '304': { description: The cached copy is current. }
        default: { $ref: '#/components/responses/Error' }
