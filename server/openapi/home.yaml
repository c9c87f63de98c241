paths:
  /home:
    get:
      operationId: getHome
      summary: Every section of the Home screen.
      tags: [Me, Matches, Results, Events, Friends, Comments, Notifications]
      responses:
        '200':
          description: The sections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
components:
  schemas:
    Home:
      allOf:
        - $ref: '#/components/schemas/HomeNotificationsSections'
        - $ref: '#/components/schemas/HomeMatchesSections'
        - $ref: '#/components/schemas/HomeRankingSections'
        - $ref: '#/components/schemas/HomeEventsSections'
        - $ref: '#/components/schemas/HomeFeedSections'
