paths:
  /assets/scenes/{sceneId}/{fileName}:
    get:
      operationId: getSceneFile
      summary: Download the model or cover of a stock scene
      security: []
      parameters:
        - { name: sceneId, in: path, required: true, schema: { type: string } }
        - name: fileName
          in: path
          required: true
          schema: { type: string, enum: [scene.glb, cover.jpg] }
        - $ref: '#/components/parameters/AssetVersion'
      responses:
        '200':
          description: The file.
          content:
            model/gltf-binary: { schema: { type: string, format: binary } }
            image/jpeg: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    AssetVersion:
      name: version
      in: query
      description: A content hash that makes the URL cacheable.
      schema: { type: string }
