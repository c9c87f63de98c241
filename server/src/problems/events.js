export const eventProblems = {
  EVENT_CANCELLED: { status: 409, title: 'The event is cancelled' },
  EVENT_ENDED: { status: 409, title: 'The event has ended' },
  EVENT_TITLE_REQUIRED: { status: 422, title: 'title must not be blank' },
  EVENT_START_IN_PAST: { status: 422, title: 'startsAt must be in the future' },
  EVENT_END_BEFORE_START: { status: 422, title: 'endsAt must be after startsAt' },
  EVENT_TOO_FAR_AHEAD: { status: 422, title: 'startsAt and endsAt must be within 2 years' },
  INVALID_SIGNUP_URL: { status: 422, title: 'signupUrl must be an http or https URL' },
  INCOMPLETE_COORDINATES: { status: 422, title: 'lat and lon must be sent together' },
};
