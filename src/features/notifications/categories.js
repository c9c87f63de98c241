export const CATEGORY_GROUPS = {
  matches: ['invitation', 'matchUpdate'],
  results: ['resultToValidate', 'dispute', 'resultValidated'],
  social: ['comment', 'friend'],
  clubs: ['bookingReminder', 'bookingUpdate', 'club'],
  events: ['nearbyEvent', 'savedEvent'],
};

export const CATEGORY_ICONS = {
  invitation: 'tennis',
  matchUpdate: 'calendar-clock',
  resultToValidate: 'scoreboard-outline',
  dispute: 'alert-circle-outline',
  resultValidated: 'trophy-outline',
  comment: 'comment-outline',
  friend: 'account-multiple-outline',
  bookingReminder: 'alarm',
  bookingUpdate: 'calendar-remove-outline',
  club: 'shield-star-outline',
  nearbyEvent: 'map-marker-radius-outline',
  savedEvent: 'bookmark-outline',
};
