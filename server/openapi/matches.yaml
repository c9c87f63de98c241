paths: {}
components:
  schemas:
    HomeMatchesSections:
      type: object
