paths:
  /auth/sso/start:
    post:
      operationId: startSso
      summary: Start a sign-in at the identity provider of an address's domain
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, codeChallenge]
              additionalProperties: false
              properties:
                email: { type: string, maxLength: 400 }
                codeChallenge:
                  type: string
                  pattern: '^[A-Za-z0-9_-]{43}$'
                  description: The base64url SHA-256 hash of `codeVerifier`.
                redirectUrl:
                  type: string
                  maxLength: 400
                  description: '`rotunda://sso` (the default), or a URL in the `SSO_REDIRECT_URLS` setting.'
      responses:
        '200':
          description: The URL to open in a browser.
          content:
            application/json:
              schema:
                type: object
                required: [authorizationUrl]
                additionalProperties: false
                properties:
                  authorizationUrl: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /auth/sso/callback:
    get:
      operationId: handleSsoCallback
      summary: The redirect URI to register at an identity provider
      description: It also accepts the provider's other response parameters.
      security: []
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - { name: state, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '302': { description: Redirects to the app with a `code` or an `error` parameter. }
        '400':
          description: The `state` is unknown or was already used.
          content:
            text/html: { schema: { type: string } }
            application/json: { schema: { $ref: '#/components/schemas/Error' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sso/verify:
    post:
      operationId: verifySsoCode
      summary: Exchange the deep link's single-use code for an access token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, codeVerifier]
              additionalProperties: false
              properties:
                code: { type: string, maxLength: 200 }
                codeVerifier: { type: string, minLength: 43, maxLength: 128 }
      responses:
        '200':
          description: The user is signed in for seven days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }
