paths:
  /recordings:
    get:
      operationId: listRecordings
      summary: List the recordings that the user hosts or may watch, newest first
      parameters:
        - name: source
          in: query
          description: One or more sources, separated by commas. The default is all four. Only `mine` has the user's own recordings.
          explode: false
          allowReserved: true
          schema:
            type: array
            minItems: 1
            uniqueItems: true
            items: { type: string, enum: [mine, received, org, public] }
        - { name: sessionId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of recordings.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Recording' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /recordings/{recordingId}:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
    get:
      operationId: getRecording
      summary: Get a recording
      responses:
        '200': { $ref: '#/components/responses/Recording' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateRecording
      summary: Rename a recording, or change the scope of a ready one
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
                sharePrivateItems: { $ref: '#/components/schemas/SharePrivateItems' }
      responses:
        '200': { $ref: '#/components/responses/Recording' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRecording
      summary: Delete a ready or failed recording and its files
      responses:
        '204': { description: The recording is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /recordings/{recordingId}/retry:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
    post:
      operationId: retryRecording
      summary: Process the saved part of a failed recording again
      responses:
        '200': { $ref: '#/components/responses/Recording' }
        default: { $ref: '#/components/responses/Error' }
  /recordings/{recordingId}/manifest:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
    get:
      operationId: getRecordingManifest
      summary: Get the manifest of a ready recording, with current scene and track URLs
      responses:
        '200':
          description: The manifest, as docs/recording-format.md defines it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordingManifest' }
        default: { $ref: '#/components/responses/Error' }
  /recordings/{recordingId}/chunks/{chunkIndex}:
    parameters:
      - $ref: '#/components/parameters/RecordingId'
      - { name: chunkIndex, in: path, required: true, schema: { type: integer, minimum: 0 } }
    get:
      operationId: getRecordingChunk
      summary: Get one timeline chunk of a ready recording
      responses:
        '200':
          description: The chunk, as docs/recording-format.md defines it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordingChunk' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    RecordingId:
      name: recordingId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
  responses:
    Recording:
      description: The recording.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Recording' }
  schemas:
    SharePrivateItems:
      type: boolean
      description: >-
        Whether the recording's viewers may read the host's private items in it. If it has any, a
        request that adds viewers without this field returns 409 `confirmation_required` with
        `details.privateItems`.
    Recording:
      type: object
      required:
        [
          id,
          sessionId,
          hostId,
          hostName,
          orgId,
          title,
          scope,
          state,
          stopReason,
          failureReason,
          isEndingSoon,
          startedAt,
          durationSec,
          storageKey,
          sizeBytes,
          coverUrl,
          isLimitedToOrganisation,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sessionId: { $ref: '#/components/schemas/Id' }
        hostId: { $ref: '#/components/schemas/Id' }
        hostName: { type: string }
        orgId: { type: string, format: uuid, nullable: true, description: Set for the org scope. }
        title: { type: string }
        scope: { $ref: '#/components/schemas/Scope' }
        state: { type: string, enum: [recording, processing, ready, failed] }
        stopReason:
          type: string
          nullable: true
          enum: [stopped, hostLeft, limit, interrupted, null]
        failureReason: { type: string, nullable: true }
        isEndingSoon: { type: boolean, description: True from 55 minutes until it stops. }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        durationSec: { type: integer }
        storageKey: { type: string }
        sizeBytes: { type: integer }
        coverUrl: { type: string }
        isLimitedToOrganisation:
          type: boolean
          description: True when its scope or one of its locations excludes outsiders, even those it is shared with.
    RecordingInterval:
      type: object
      required: [personIndex, startMs, endMs]
      properties:
        personIndex: { type: integer }
        startMs: { type: integer }
        endMs: { type: integer }
    RecordingManifest:
      type: object
      required: [version, startedAt, durationMs, people, locations, chunkStartsMs, tracks]
      properties:
        version: { type: integer }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        durationMs: { type: integer }
        people: { type: array, items: { type: object, additionalProperties: true } }
        locations: { type: array, items: { type: object, additionalProperties: true } }
        blockedPersonIndexes:
          type: array
          description: The people whom the viewer has blocked. Playback omits their chat.
          items: { type: integer }
        chunkStartsMs: { type: array, items: { type: integer } }
        tracks:
          type: array
          items:
            allOf:
              - $ref: '#/components/schemas/RecordingInterval'
              - type: object
                required: [url]
                properties:
                  url: { type: string, description: Valid for at least two hours. }
    RecordingChunk:
      type: object
      required: [startMs, endMs, snapshot, records, speakingIntervals]
      properties:
        startMs: { type: integer }
        endMs: { type: integer }
        snapshot: { type: object, additionalProperties: true }
        records: { type: array, items: { type: array, items: {} } }
        speakingIntervals:
          { type: array, items: { $ref: '#/components/schemas/RecordingInterval' } }
