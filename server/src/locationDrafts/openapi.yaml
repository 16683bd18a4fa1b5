paths:
  /location-drafts:
    get:
      operationId: listLocationDrafts
      summary: List the user's own locations and, for an admin, their organisation's
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of locations, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LocationDraft' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /locations:
    post:
      operationId: createLocation
      summary: Create an unpublished location from a template
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, templateId]
              additionalProperties: false
              properties:
                name: { type: string }
                templateId: { $ref: '#/components/schemas/TemplateId' }
                scope: { $ref: '#/components/schemas/Scope' }
                brandColor: { $ref: '#/components/schemas/BrandColor' }
                logoContentId: { type: string, format: uuid, nullable: true }
      responses:
        '201':
          description: The draft location. Its scope is private by default.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationDraft' }
        default: { $ref: '#/components/responses/Error' }
  /locations/{locationId}:
    delete:
      operationId: deleteLocation
      summary: Delete a location, and end its sessions and events
      parameters:
        - name: confirmed
          in: query
          description: Without it, a location that is in use returns 409 `in_use` with `details.usedIn`.
          schema: { type: boolean, default: false }
      responses:
        '204': { description: The location is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /locations/{locationId}/draft:
    parameters:
      - $ref: '#/components/parameters/LocationId'
    get:
      operationId: getLocationDraft
      summary: Get a draft with its document, as its owner or their admin
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationDraft' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveLocationDraft
      summary: Replace the document of a draft
      description: Returns 409 `stale_version` unless `revision` is the stored one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [revision, document]
              additionalProperties: false
              properties:
                revision: { $ref: '#/components/schemas/DraftRevision' }
                document: { $ref: '#/components/schemas/DraftDocument' }
      responses:
        '200':
          description: The new revision.
          content:
            application/json:
              schema:
                type: object
                required: [revision]
                properties:
                  revision: { $ref: '#/components/schemas/DraftRevision' }
        default: { $ref: '#/components/responses/Error' }
  /locations/{locationId}/draft/cover:
    parameters:
      - $ref: '#/components/parameters/LocationId'
    put:
      operationId: saveLocationCover
      summary: Set the cover that the next version gets
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary, description: A JPEG of at most 5 MB. }
      responses:
        '204': { description: The cover is stored. }
        default: { $ref: '#/components/responses/Error' }
  /locations/{locationId}/publish:
    parameters:
      - $ref: '#/components/parameters/LocationId'
    post:
      operationId: publishLocation
      summary: Publish the draft as the location's next version
      description: >-
        A refusal has `details`: `problems` for 400 `invalid_request`, `heaviestItems` for 409
        `budget_exceeded`, `narrowerItems` for 409 `conflict`, and `usedIn` for 409 `in_use`.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                scope: { $ref: '#/components/schemas/Scope' }
                revision: { $ref: '#/components/schemas/DraftRevision' }
                confirmed:
                  type: boolean
                  description: Ends the sessions and events that the new scope does not allow.
      responses:
        '200':
          description: The published location.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Location' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BrandColor: { type: string, nullable: true, pattern: '^#[0-9A-Fa-f]{6}$' }
    DraftRevision: { type: integer, format: int32, minimum: 1 }
    DraftItemId: { type: string, pattern: '^[A-Za-z0-9-]{1,36}$' }
    DraftYaw: { type: number, minimum: -7, maximum: 7, description: Radians. }
    LocationDraft:
      type: object
      description: A client location as its editors see it. A list omits `document`.
      required:
        [
          id,
          name,
          kind,
          templateId,
          scope,
          ownerId,
          ownerName,
          ownerOrgId,
          coverUrl,
          revision,
          publishedVersion,
          hasUnpublishedChanges,
          updatedAt,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/LocationKind' }
        templateId: { $ref: '#/components/schemas/TemplateId' }
        scope: { $ref: '#/components/schemas/Scope' }
        ownerId: { $ref: '#/components/schemas/Id' }
        ownerName: { type: string }
        ownerOrgId: { type: string, format: uuid, nullable: true }
        coverUrl: { type: string }
        revision: { $ref: '#/components/schemas/DraftRevision' }
        publishedVersion: { type: integer, nullable: true }
        hasUnpublishedChanges: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        document: { $ref: '#/components/schemas/DraftDocument' }
    DraftDocument:
      type: object
      description: Publishing also applies the limits of `protocol/locationDrafts.js`.
      required: [name, brandColor, logoContentId, items]
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 200 }
        brandColor: { $ref: '#/components/schemas/BrandColor' }
        logoContentId: { type: string, format: uuid, nullable: true }
        items:
          type: array
          maxItems: 300
          items:
            oneOf:
              - $ref: '#/components/schemas/DraftSpawnItem'
              - $ref: '#/components/schemas/DraftPropItem'
              - $ref: '#/components/schemas/DraftContentItem'
              - $ref: '#/components/schemas/DraftTextItem'
              - $ref: '#/components/schemas/DraftPortalItem'
              - $ref: '#/components/schemas/DraftOutfitRegionItem'
              - $ref: '#/components/schemas/DraftTableRegionItem'
              - $ref: '#/components/schemas/DraftCharacterItem'
    CharacterAvatar:
      allOf:
        - $ref: '#/components/schemas/AvatarAppearance'
        - type: object
    DraftSpawnItem:
      type: object
      required: [id, kind, x, z, yaw]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [spawn] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
    DraftPropItem:
      type: object
      required: [id, kind, x, z, yaw, propId, scale]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [prop] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
        propId: { type: string, maxLength: 64 }
        scale: { type: number }
    DraftContentItem:
      type: object
      required: [id, kind, x, z, yaw, contentId, scale, elevation]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [content] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
        contentId: { $ref: '#/components/schemas/Id' }
        scale: { type: number }
        elevation: { type: number }
    DraftTextItem:
      type: object
      required: [id, kind, x, z, yaw, text, scale, elevation]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [text] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
        text: { type: string, maxLength: 200 }
        scale: { type: number }
        elevation: { type: number }
    DraftPortalItem:
      type: object
      required: [id, kind, x, z, yaw, name, targetLocationId]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [portal] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
        name: { type: string, maxLength: 200 }
        targetLocationId: { type: string, format: uuid, nullable: true }
    DraftOutfitRegionItem:
      type: object
      required: [id, kind, x, z, yaw, name, width, depth, outfitOverrideId]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [outfitRegion] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
        name: { type: string, maxLength: 200 }
        width: { type: number }
        depth: { type: number }
        outfitOverrideId:
          { type: string, enum: [labCoat, safetyVest, suit, blazer, knit, shirt, dress, hoodie] }
    DraftTableRegionItem:
      type: object
      required: [id, kind, x, z, yaw, name, width, depth]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [tableRegion] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
        name: { type: string, maxLength: 200 }
        width: { type: number }
        depth: { type: number }
    DraftCharacterItem:
      type: object
      required: [id, kind, x, z, yaw, name, persona, notes, avatar]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/DraftItemId' }
        kind: { type: string, enum: [character] }
        x: { type: number }
        z: { type: number }
        yaw: { $ref: '#/components/schemas/DraftYaw' }
        name: { type: string, maxLength: 200 }
        persona: { type: string, maxLength: 2000 }
        notes: { type: string, maxLength: 16000 }
        avatar: { $ref: '#/components/schemas/CharacterAvatar' }
