paths:
  /me/card:
    get:
      operationId: getOwnCard
      summary: Get the editable fields of the user's card
      responses:
        '200': { $ref: '#/components/responses/CardFields' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveOwnCard
      summary: Replace the editable fields of the user's card
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardFields' }
      responses:
        '200': { $ref: '#/components/responses/CardFields' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: getCard
      summary: Get the card of a contact, a requester or someone in the same session
      responses:
        '200': { $ref: '#/components/responses/Card' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    CardFields:
      description: The stored fields. An unset field is an empty string.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CardFields' }
    Card:
      description: The card as the caller may see it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Card' }
  schemas:
    CardFields:
      type: object
      additionalProperties: false
      properties:
        jobTitle: { type: string, maxLength: 500, description: At most 60 characters. }
        company:
          type: string
          maxLength: 500
          description: At most 60 characters. Shown while the user has no organisation.
        phone: { type: string, maxLength: 500 }
        website: { type: string, maxLength: 500 }
    Card:
      type: object
      required:
        [
          userId,
          displayName,
          avatar,
          jobTitle,
          organisationName,
          isOrganisationVerified,
          contactState,
          details,
        ]
      additionalProperties: false
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        avatar: { $ref: '#/components/schemas/AvatarAppearance' }
        jobTitle: { type: string }
        organisationName: { type: string }
        isOrganisationVerified:
          { type: boolean, description: False for a name that the user typed. }
        contactState: { type: string, enum: [none, sent, received, connected] }
        details:
          type: object
          nullable: true
          description: Null unless `contactState` is `connected`.
          required: [email, phone, website]
          additionalProperties: false
          properties:
            email: { type: string }
            phone: { type: string }
            website: { type: string }
