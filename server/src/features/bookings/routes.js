import { Router } from 'express';

import { cancelBooking } from '../../workflows/cancelBooking.js';
import { getBookingsOverview, getDaySlots } from './scheduleService.js';
import { createBooking, createBookingForMember, listBookings } from './service.js';

export function createBookingsRouter(context) {
  const router = Router();

  router.get('/clubs/:id/slots', async ({ params, user, query: { day } }, response) => {
    response.json(await getDaySlots(context, { clubId: params.id, userId: user.id, day }));
  });

  router.get('/clubs/:id/bookings-overview', async ({ params, user, query: { day } }, response) => {
    response.json(await getBookingsOverview(context, { clubId: params.id, userId: user.id, day }));
  });

  router.get('/bookings', async ({ user, query }, response) => {
    response.json(await listBookings(context, { ...query, userId: user.id }));
  });

  router.post('/bookings', async ({ user, body }, response) => {
    const { courtId, memberId } = body;
    const start = new Date(body.start);
    const booking = memberId
      ? await createBookingForMember(context, { adminId: user.id, memberId, courtId, start })
      : await createBooking(context, { userId: user.id, courtId, start });
    response.status(201).json(booking);
  });

  router.post('/bookings/:id/cancel', async ({ params, user, body }, response) => {
    const reason = body?.reason;
    response.json(await cancelBooking(context, { bookingId: params.id, userId: user.id, reason }));
  });

  return router;
}
