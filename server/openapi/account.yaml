paths:
  /me:
    delete:
      operationId: deleteAccount
      summary: Deletes the caller's account. Past matches keep an anonymous player.
      x-allows-new-account: true
      responses:
        '204':
          description: The account is deleted and its tokens are revoked.
  /contact:
    get:
      operationId: getContact
      summary: How to reach the operator.
      responses:
        '200':
          description: The contact details.
          content:
            application/json:
              schema:
                type: object
                required: [email]
                properties:
                  email:
                    {
                      type: string,
                      nullable: true,
                      description: Null when CONTACT_EMAIL is not set.,
                    }
