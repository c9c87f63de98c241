paths: {}
components:
  schemas:
    HomeEventsSections:
      type: object
