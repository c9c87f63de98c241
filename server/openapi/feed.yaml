paths: {}
components:
  schemas:
    HomeFeedSections:
      type: object
