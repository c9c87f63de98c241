import { formatClubDateTime } from '../../utils/clubDateTime.js';
import { notifyUsers } from '../notifications/service.js';

const TITLES = {
  en: {
    reminder: 'You play in 1 hour',
    madeByClub: 'The club booked a court for you',
    cancelledByClub: 'The club cancelled your booking',
  },
  es: {
    reminder: 'Juegas dentro de 1 hora',
    madeByClub: 'El club te ha reservado pista',
    cancelledByClub: 'El club ha cancelado tu reserva',
  },
};

function defineBookingNotification({ category, titleKey, link }) {
  return {
    category,
    tab: 'Clubs',
    render: ({ data, locale, timeZone }) => {
      const time = formatClubDateTime(data.start, {
        locale,
        clubTimeZone: data.timeZone,
        readerTimeZone: timeZone,
      });
      const details = [time, data.clubName, data.courtName, data.cancellationReason];
      return { title: TITLES[locale][titleKey], body: details.filter(Boolean).join(' · '), link };
    },
  };
}

export const bookingNotificationTypes = {
  bookingReminder: defineBookingNotification({
    category: 'bookingReminder',
    titleKey: 'reminder',
    link: '/bookings',
  }),
  bookingMadeByClub: defineBookingNotification({
    category: 'bookingUpdate',
    titleKey: 'madeByClub',
    link: '/bookings',
  }),
  bookingCancelledByClub: defineBookingNotification({
    category: 'bookingUpdate',
    titleKey: 'cancelledByClub',
    link: '/bookings?tab=past',
  }),
};

export function notifyBookingHolder(context, { booking, type, id }) {
  const { clubName, courtName, start, timeZone, cancellationReason } = booking;
  return notifyUsers(context, {
    id,
    userIds: [booking.userId],
    type,
    data: { bookingId: booking.id, clubName, courtName, start, timeZone, cancellationReason },
  });
}
