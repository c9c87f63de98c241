paths: {}
components:
  schemas:
    HomeRankingSections:
      type: object
