paths:
  /organisation/invitations:
    post:
      operationId: inviteOrganisationMembers
      summary: Invite people by email (admins)
      description: Inviting an address again renews its invitation. Members are skipped.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [emails, tier]
              additionalProperties: false
              properties:
                emails:
                  {
                    type: string,
                    maxLength: 100000,
                    description: Pasted text with up to 200 addresses.,
                  }
                tier: { $ref: '#/components/schemas/Tier' }
      responses:
        '201':
          description: The invitations are stored and their emails are queued.
          content:
            application/json:
              schema:
                type: object
                required: [invitedCount, existingMemberCount]
                additionalProperties: false
                properties:
                  invitedCount: { type: integer }
                  existingMemberCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listSentOrganisationInvitations
      summary: List the unanswered invitations (admins)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of invitations by address.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items:
                    { type: array, items: { $ref: '#/components/schemas/OrganisationInvitation' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /organisation/invitations/{invitationId}:
    parameters:
      - $ref: '#/components/parameters/OrganisationInvitationId'
    delete:
      operationId: withdrawOrganisationInvitation
      summary: Withdraw an invitation (admins)
      responses:
        '204': { description: The invitation is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/invitations:
    get:
      operationId: listReceivedOrganisationInvitations
      summary: List the invitations to the caller's address
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of invitations.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items:
                    { type: array, items: { $ref: '#/components/schemas/OrganisationInvitation' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /me/invitations/{invitationId}:
    parameters:
      - $ref: '#/components/parameters/OrganisationInvitationId'
    delete:
      operationId: declineOrganisationInvitation
      summary: Decline an invitation
      responses:
        '204': { description: The invitation is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/invitations/{invitationId}/accept:
    parameters:
      - $ref: '#/components/parameters/OrganisationInvitationId'
    post:
      operationId: acceptOrganisationInvitation
      summary: Accept an invitation
      description: A member of another organisation gets 409.
      requestBody:
        required: false
        content:
          application/json:
            schema: { type: object, additionalProperties: false }
      responses:
        '204': { description: The caller is a member on the invitation's tier. }
        default: { $ref: '#/components/responses/Error' }
  /organisation-invitation:
    get:
      operationId: getOrganisationInvitationPage
      summary: The page that an invitation email opens in a browser
      security: []
      responses:
        '200':
          description: A page with a deep link to Profile.
          content:
            text/html: { schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    OrganisationInvitationId:
      { name: invitationId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    OrganisationInvitation:
      type: object
      required: [id, email, tier, expiresAt, organisation]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        tier: { $ref: '#/components/schemas/Tier' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        organisation:
          type: object
          required: [id, name, plan]
          additionalProperties: false
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
            plan: { type: string, enum: [plus, enterprise] }
