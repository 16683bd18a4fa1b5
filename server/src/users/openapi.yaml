paths:
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user
      x-allow-inactive-account: true
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/avatar:
    put:
      operationId: saveAvatar
      summary: Save the display name and avatar
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName, bodyPreset, skinTone, outfitId]
              additionalProperties: false
              properties:
                id: { type: string, description: 'Ignored, so that an Avatar can be sent back.' }
                userId: { type: string, description: 'Ignored, like id.' }
                displayName: { type: string, maxLength: 200, description: 2 to 32 characters. }
                bodyPreset: { $ref: '#/components/schemas/BodyPreset' }
                skinTone: { $ref: '#/components/schemas/SkinTone' }
                hairColor: { $ref: '#/components/schemas/HairColor' }
                outfitId: { $ref: '#/components/schemas/OutfitId' }
                outfitColor: { $ref: '#/components/schemas/OutfitColor' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
  parameters:
    UserId: { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    Tier: { type: string, enum: [free, plus, enterprise] }
    BodyPreset: { type: string, enum: [sidePart, bob, curls, hijab, longWaves, beard] }
    SkinTone: { type: string, enum: [tone1, tone2, tone3, tone4, tone5, tone6, tone7, tone8] }
    HairColor: { type: string, enum: [hair1, hair2, hair3, hair4, hair5, hair6, hair7, hair8] }
    OutfitId: { type: string, enum: [suit, blazer, knit, shirt, dress, hoodie] }
    OutfitColor: { type: string, enum: [color1, color2, color3] }
    Avatar:
      type: object
      nullable: true
      description: Null until the user has saved an avatar.
      required: [id, userId, bodyPreset, skinTone, hairColor, outfitId, outfitColor]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        bodyPreset: { $ref: '#/components/schemas/BodyPreset' }
        skinTone: { $ref: '#/components/schemas/SkinTone' }
        hairColor: { $ref: '#/components/schemas/HairColor' }
        outfitId: { $ref: '#/components/schemas/OutfitId' }
        outfitColor: { $ref: '#/components/schemas/OutfitColor' }
    AvatarAppearance:
      type: object
      nullable: true
      description: What others see of an avatar. Null until its user has saved one.
      required: [bodyPreset, skinTone, hairColor, outfitId, outfitColor]
      additionalProperties: false
      properties:
        bodyPreset: { $ref: '#/components/schemas/BodyPreset' }
        skinTone: { $ref: '#/components/schemas/SkinTone' }
        hairColor: { $ref: '#/components/schemas/HairColor' }
        outfitId: { $ref: '#/components/schemas/OutfitId' }
        outfitColor: { $ref: '#/components/schemas/OutfitColor' }
    User:
      type: object
      required:
        [
          id,
          authId,
          email,
          displayName,
          orgId,
          organisation,
          tier,
          isOrgAdmin,
          isOperator,
          isSuspended,
          isDeletionPending,
          createdAt,
          avatar,
        ]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        authId: { type: string }
        email: { type: string }
        displayName: { type: string, description: Empty until the user has saved an avatar. }
        orgId: { type: string, format: uuid, nullable: true }
        organisation:
          type: object
          nullable: true
          required: [id, name, plan]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
            plan: { type: string, enum: [plus, enterprise] }
        tier: { $ref: '#/components/schemas/Tier' }
        isOrgAdmin: { type: boolean }
        isOperator: { type: boolean }
        isSuspended: { type: boolean }
        isDeletionPending: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        avatar: { $ref: '#/components/schemas/Avatar' }
