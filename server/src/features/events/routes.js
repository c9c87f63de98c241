import { Router } from 'express';
import { cancelEvent, createEvent, updateEvent } from './adminService.js';
import { getEventMap, getNearestEvent, listEvents } from './searchService.js';
import {
  createEventCalendarUrl,
  getEvent,
  listClubEvents,
  saveEvent,
  unsaveEvent,
} from './service.js';

export function createEventsRouter(context) {
  const router = Router();

  router.get('/events', async ({ user, query }, response) => {
    const { cursor, limit, ...filters } = query;
    response.json(await listEvents(context, { user, filters, cursor, limit }));
  });

  router.get('/nearest-event', async ({ user, query }, response) => {
    response.json(await getNearestEvent(context, { user, filters: query }));
  });

  router.get('/event-map', async ({ user, query }, response) => {
    response.json(await getEventMap(context, { user, filters: query }));
  });

  router.get('/events/:id', async ({ user, params }, response) => {
    response.json(await getEvent(context, { eventId: params.id, user }));
  });

  router.put('/events/:id', async ({ user, params, body }, response) => {
    response.json(await updateEvent(context, { eventId: params.id, user, input: body }));
  });

  router.post('/events/:id/cancel', async ({ user, params }, response) => {
    response.json(await cancelEvent(context, { eventId: params.id, user }));
  });

  router.put('/events/:id/save', async ({ user, params }, response) => {
    response.json(await saveEvent(context, { eventId: params.id, user }));
  });

  router.delete('/events/:id/save', async ({ user, params }, response) => {
    response.json(await unsaveEvent(context, { eventId: params.id, user }));
  });

  router.post('/events/:id/calendar-link', async ({ params }, response) => {
    const url = await createEventCalendarUrl(context, { eventId: params.id });
    response.status(201).json({ url });
  });

  router.get('/clubs/:id/events', async ({ user, params, query }, response) => {
    response.json(await listClubEvents(context, { ...query, clubId: params.id, user }));
  });

  router.post('/clubs/:id/events', async (request, response) => {
    const event = await createEvent(context, {
      clubId: request.params.id,
      user: request.user,
      input: request.body,
      idempotencyKey: request.get('Idempotency-Key'),
    });
    response.status(201).json(event);
  });

  return router;
}
