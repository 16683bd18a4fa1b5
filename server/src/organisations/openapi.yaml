paths:
  /administration/summary:
    get:
      operationId: getAdministrationSummary
      summary: Count members and waiting requests (admins and operators)
      parameters:
        - $ref: '#/components/parameters/ManagerRole'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdministrationSummary' }
        default: { $ref: '#/components/responses/Error' }
  /organisation/members:
    get:
      operationId: listOrganisationMembers
      summary: List or search the members (admins)
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/OrganisationMember' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /organisation/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: updateOrganisationMember
      summary: Set a member's tier or admin role (admins)
      description: The tier cannot exceed the plan. Demoting the last admin returns 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                tier: { $ref: '#/components/schemas/Tier' }
                isOrgAdmin: { type: boolean }
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganisationMember' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeOrganisationMember
      summary: Remove a member (admins)
      description: What the member shared with the organisation passes to the caller.
      responses:
        '204': { description: The user is on the free tier with no organisation. }
        default: { $ref: '#/components/responses/Error' }
  /me/organisation:
    delete:
      operationId: leaveOrganisation
      summary: Leave the organisation
      description: What the caller shared with it passes to its longest-serving admin.
      responses:
        '204': { description: The caller is on the free tier with no organisation. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ManagerRole:
      name: role
      in: query
      description: >-
        `admin` selects the caller's organisation, and `operator` the users without one. The default is
        `admin` for an organisation admin.
      schema: { type: string, enum: [admin, operator] }
  schemas:
    AccountSummary:
      type: object
      nullable: true
      description: Null when the user has been deleted.
      required: [id, email, displayName, tier, avatar]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        tier: { $ref: '#/components/schemas/Tier' }
        avatar: { $ref: '#/components/schemas/AvatarAppearance' }
    OrganisationMember:
      type: object
      required: [id, email, displayName, tier, avatar, isOrgAdmin, isSuspended, isDeletionPending]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        tier: { $ref: '#/components/schemas/Tier' }
        avatar: { $ref: '#/components/schemas/AvatarAppearance' }
        isOrgAdmin: { type: boolean }
        isSuspended: { type: boolean }
        isDeletionPending: { type: boolean }
    AdministrationSummary:
      type: object
      required:
        [memberCount, invitationCount, upgradeRequestCount, deletionRequestCount, reportCount]
      additionalProperties: false
      properties:
        memberCount: { type: integer }
        invitationCount: { type: integer }
        upgradeRequestCount: { type: integer }
        deletionRequestCount: { type: integer }
        reportCount: { type: integer }
