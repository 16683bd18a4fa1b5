paths:
  /auth/code:
    post:
      operationId: sendSignInCode
      summary: Email a one-time sign-in code
      description: A new code voids the previous one. An address gets five codes in 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              additionalProperties: false
              properties:
                email: { type: string, maxLength: 400 }
      responses:
        '204': { description: The email was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for an access token
      description: The first sign-in creates a free user.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              additionalProperties: false
              properties:
                email: { type: string, maxLength: 400 }
                code: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this access token and close its sockets
      x-allow-inactive-account: true
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SignInResult:
      type: object
      required: [token, user]
      additionalProperties: false
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
