export const EVENT_KINDS = {
  tournament: { surface: 'clay', icon: 'trophy' },
  clinic: { surface: 'hard', icon: 'whistle' },
  event: { surface: 'grass', icon: 'calendar-star' },
};
