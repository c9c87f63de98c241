components:
  schemas:
    CalendarLink:
      type: object
      required: [url]
      properties:
        url:
          description: Serves a `text/calendar` file, with no sign-in, for 10 minutes.
          type: string
