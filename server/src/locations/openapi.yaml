paths:
  /locations:
    get:
      operationId: listLocations
      summary: List the four plazas, then the published locations that the user may see
      parameters:
        - { name: kind, in: query, schema: { type: string, enum: [plaza, client] } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of locations.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Location' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /locations/{locationId}:
    parameters:
      - $ref: '#/components/parameters/LocationId'
    get:
      operationId: getLocation
      summary: Get a published location
      responses:
        '200':
          description: The location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Location' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    LocationId:
      { name: locationId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    LocationKind: { type: string, enum: [plaza, client, apartment] }
    Bounds:
      type: object
      description: The minimum corner and the size in metres, y up. The upper edges are excluded.
      required: [x, y, z, w, h, d]
      additionalProperties: false
      properties:
        x: { type: number }
        y: { type: number }
        z: { type: number }
        w: { type: number }
        h: { type: number }
        d: { type: number }
    Region:
      type: object
      required: [id, name, kind, bounds]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { type: string, enum: [outfit, table] }
        bounds: { $ref: '#/components/schemas/Bounds' }
        outfitOverrideId: { type: string, nullable: true }
    LocationSummary:
      type: object
      required: [id, name, kind, coverUrl]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/LocationKind' }
        coverUrl: { type: string }
    Location:
      type: object
      required:
        [
          id,
          name,
          kind,
          scope,
          version,
          ownerId,
          ownerOrgId,
          ownerOrgName,
          brandColor,
          participantCount,
          sceneId,
          sceneUrl,
          sceneSizeBytes,
          coverUrl,
          logoUrl,
          regions,
          characters,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/LocationKind' }
        scope: { $ref: '#/components/schemas/Scope' }
        version: { type: integer }
        ownerId: { type: string, format: uuid, nullable: true }
        ownerOrgId: { type: string, format: uuid, nullable: true }
        ownerOrgName: { type: string, nullable: true }
        brandColor: { type: string, nullable: true }
        participantCount: { type: integer, description: The people in its hostless sessions. }
        sceneId: { type: string }
        sceneUrl: { type: string }
        sceneSizeBytes: { type: integer, description: Before compression. }
        coverUrl: { type: string }
        logoUrl: { type: string, nullable: true, description: Request it with the bearer header. }
        regions: { type: array, items: { $ref: '#/components/schemas/Region' } }
        characters:
          type: array
          items:
            type: object
            required: [id, name]
            additionalProperties: false
            properties:
              id: { type: string }
              name: { type: string }
