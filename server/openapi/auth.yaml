paths:
  /auth/challenges:
    post:
      operationId: createChallenge
      summary: Starts a passkey ceremony. The challenge is single-use and expires after 5 minutes.
      description: 'Error codes: INVALID_RECOVERY_CODE, RATE_LIMITED.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [purpose]
              properties:
                purpose: { type: string, enum: [registration, authentication] }
                recoveryCode:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: >-
                    With `registration`, adds the passkey to the account that owns this code. Case,
                    spaces and hyphens are ignored.
      responses:
        '200':
          description: WebAuthn options for the platform's passkey API.
          content:
            application/json:
              schema:
                type: object
                required: [challengeId, options]
                properties:
                  challengeId: { $ref: '#/components/schemas/Id' }
                  options: { type: object, additionalProperties: true }
  /auth/session:
    post:
      operationId: createSession
      summary: Verifies the passkey and signs in.
      description: 'Error codes: INVALID_CHALLENGE, INVALID_CREDENTIAL, INVALID_RECOVERY_CODE, ACCOUNT_SUSPENDED.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [challengeId, credential]
              properties:
                challengeId: { $ref: '#/components/schemas/Id' }
                credential:
                  type: object
                  required: [id]
                  additionalProperties: true
                  properties:
                    id: { type: string, minLength: 1, maxLength: 1400 }
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema:
                type: object
                required: [token, user]
                properties:
                  token: { type: string }
                  user: { $ref: '#/components/schemas/User' }
    delete:
      operationId: deleteSession
      summary: Revokes the caller's token and closes its sockets.
      x-allows-new-account: true
      responses:
        '204':
          description: Signed out.
  /me/recovery-code:
    post:
      operationId: createRecoveryCode
      summary: Issues a recovery code that registers one new passkey, replacing any earlier code.
      tags: [Me]
      x-allows-new-account: true
      responses:
        '201':
          description: The code. Only its hash is stored.
          content:
            application/json:
              schema:
                type: object
                required: [recoveryCode]
                properties:
                  recoveryCode: { type: string, example: K7M4Q-9XW2T-B3NHD-5RZ8E }
