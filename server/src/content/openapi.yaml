paths:
  /content:
    get:
      operationId: listContent
      summary: List content items, newest first
      parameters:
        - name: source
          in: query
          description: Without it, the list has the items of all three sources.
          schema: { type: string, enum: [mine, org, public] }
        - name: type
          in: query
          description: One or more types, separated by commas.
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: '#/components/schemas/ContentType' } }
        - name: state
          in: query
          description: One or more states, separated by commas. Only its owner sees an item that is not ready.
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: '#/components/schemas/ContentState' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of items.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ContentItem' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createContent
      summary: Create a draft, whose `storageKey` then takes the upload
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [title, type]
              additionalProperties: false
              properties:
                title: { type: string }
                type: { $ref: '#/components/schemas/ContentType' }
                scope: { $ref: '#/components/schemas/Scope' }
      responses:
        '201': { $ref: '#/components/responses/ContentItem' }
        default: { $ref: '#/components/responses/Error' }
  /content/{contentId}:
    parameters:
      - { name: contentId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getContent
      summary: Get an item with current file URLs
      responses:
        '200': { $ref: '#/components/responses/ContentItem' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateContent
      summary: Rename an item or change its scope
      parameters:
        - $ref: '#/components/parameters/ContentInUseConfirmed'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                title: { type: string }
                scope: { $ref: '#/components/schemas/Scope' }
      responses:
        '200': { $ref: '#/components/responses/ContentItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteContent
      summary: Delete an item and its files
      parameters:
        - $ref: '#/components/parameters/ContentInUseConfirmed'
      responses:
        '204': { description: The item is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/storage:
    get:
      operationId: getStorageUsage
      summary: Get the user's storage use and quota
      responses:
        '200':
          description: The usage.
          content:
            application/json:
              schema:
                type: object
                required: [usedBytes, quotaBytes]
                additionalProperties: false
                properties:
                  usedBytes: { type: integer }
                  quotaBytes: { type: integer }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ContentInUseConfirmed:
      name: confirmed
      in: query
      description: Without it, deleting or narrowing an item that is in use returns 409 `in_use` with `details.usedIn`.
      schema: { type: boolean, default: false }
  responses:
    ContentItem:
      description: The item.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ContentItem' }
  schemas:
    ContentType: { type: string, enum: [model, image, video, slides] }
    ContentState: { type: string, enum: [draft, processing, ready, failed] }
    ContentItem:
      type: object
      description: URLs and measurements are null until the item is ready, and where its type has none.
      required:
        [
          id,
          ownerId,
          ownerName,
          orgId,
          title,
          type,
          scope,
          state,
          failureReason,
          storageKey,
          sizeBytes,
          createdAt,
          fileUrl,
          thumbnailUrl,
          width,
          height,
          durationSec,
          pageCount,
          triangleCount,
          drawCallCount,
          dimensions,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        ownerName: { type: string }
        orgId: { type: string, format: uuid, nullable: true }
        title: { type: string }
        type: { $ref: '#/components/schemas/ContentType' }
        scope: { $ref: '#/components/schemas/Scope' }
        state: { $ref: '#/components/schemas/ContentState' }
        failureReason: { type: string, nullable: true }
        storageKey: { type: string, nullable: true, description: Only the owner receives it. }
        sizeBytes: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        fileUrl:
          {
            type: string,
            nullable: true,
            description: 'A GLB, JPEG, PNG or MP4 file, or the first slide. Valid for at least two hours.',
          }
        thumbnailUrl: { type: string, nullable: true }
        pageUrls:
          {
            type: array,
            items: { type: string },
            description: One JPEG for each slide. Lists omit it.,
          }
        width: { type: integer, nullable: true, description: In pixels. }
        height: { type: integer, nullable: true, description: In pixels. }
        durationSec: { type: number, nullable: true }
        pageCount: { type: integer, nullable: true }
        triangleCount: { type: integer, nullable: true }
        drawCallCount: { type: integer, nullable: true }
        dimensions:
          type: object
          nullable: true
          description: The size of a model in metres. Its origin is at the bottom centre.
          required: [width, height, depth]
          properties:
            width: { type: number }
            height: { type: number }
            depth: { type: number }
