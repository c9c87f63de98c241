import { getMadridInstant } from '../bookingFixtures.js';
import { SATURDAY_10_00 } from '../matchFixtures.js';
import { MULTIPART_TYPE } from './sendRequest.js';

const MADRID_COORDINATES = { lat: 40.42, lon: -3.7 };

export function buildClubInputs({ club, clubInvitation, joinRequest, friend, unrelatedPlayer }) {
  const path = { id: club.id };
  const invitationInput = { path: { ...path, invitationId: clubInvitation.id } };
  const codeInput = { path: { code: clubInvitation.code }, user: unrelatedPlayer };
  const memberPath = { ...path, userId: friend.id };
  const text = `Name\n${unrelatedPlayer.displayName}\nElena Soto`;
  const file = new Blob([text]);
  const selections = [{ rowNumber: 2, userId: unrelatedPlayer.id }];
  return {
    createClubRequest: {
      body: {
        clubName: 'Club Sur',
        city: 'Madrid',
        role: 'Owner',
        contactDetails: 'a@example.com',
      },
    },
    getClub: { path },
    updateClub: { path, body: { name: 'Club Norte', ...MADRID_COORDINATES } },
    getClubDashboard: { path },
    replaceJoinCode: { path },
    listClubInvitations: { path },
    createClubInvitation: { path, body: { name: 'Irene Campos' } },
    getClubInvitation: invitationInput,
    revokeClubInvitation: invitationInput,
    renewClubInvitation: invitationInput,
    renewExpiredClubInvitations: { path },
    getClubInvite: codeInput,
    acceptClubInvite: codeInput,
    listJoinRequests: { path },
    decideJoinRequest: {
      path: { ...path, requestId: joinRequest.id },
      body: { decision: 'approve' },
    },
    decideAllJoinRequests: { path, body: { decision: 'approve', createdUntil: SATURDAY_10_00 } },
    listMembers: { path },
    addMembers: { path, body: { userIds: [unrelatedPlayer.id] } },
    getMember: { path: memberPath },
    updateMember: { path: memberPath, body: { memberNumber: '17' } },
    removeMember: { path: memberPath },
    listMemberCandidates: { path, query: { name: 'Ana' } },
    exportMembers: { path },
    previewMemberImport: [
      { path, body: { text } },
      { path, body: { file }, mediaType: MULTIPART_TYPE },
    ],
    importMembers: [
      { path, body: { text, selections } },
      { path, body: { file, selections: [] }, mediaType: MULTIPART_TYPE },
    ],
  };
}

export function buildBookingInputs({ club, court, booking, closurePeriod, friend }) {
  const path = { id: club.id };
  const hours = { openFrom: '09:00', openTo: '21:00', slotMinutes: 90 };
  const start = getMadridInstant('18:00');
  const closure = {
    courtIds: [court.id],
    label: 'Lessons',
    start,
    end: getMadridInstant('20:00'),
    repeatUntil: '2030-01-22',
  };
  return {
    getDaySlots: { path },
    getBookingsOverview: { path },
    listBookings: ['upcoming', 'past'].map((tab) => ({ query: { tab } })),
    createBooking: { body: { courtId: court.id, start, memberId: friend.id } },
    cancelBooking: { path: { id: booking.id }, body: { reason: 'Rain' } },
    listCourts: { path },
    createCourt: { path, body: { name: 'Court 2', surface: 'hard', ...hours } },
    updateCourt: { path: { id: court.id }, body: hours },
    previewCourt: { path, query: { courtId: court.id, ...hours } },
    listClosures: { path },
    createClosure: { path, body: closure },
    previewClosure: { path, body: closure },
    deleteClosure: { path: { id: closurePeriod.closureId }, query: { periodId: closurePeriod.id } },
  };
}

export function buildEventInputs({ club, event }) {
  const clubPath = { id: club.id };
  const path = { id: event.id };
  const body = {
    kind: 'clinic',
    title: 'Serve clinic',
    startsAt: SATURDAY_10_00,
    ...MADRID_COORDINATES,
  };
  return {
    listEvents: [{ query: MADRID_COORDINATES }, { query: { saved: true } }],
    getNearestEvent: { query: MADRID_COORDINATES },
    getEventMap: { query: MADRID_COORDINATES },
    listClubEvents: ['upcoming', 'past'].map((period) => ({ path: clubPath, query: { period } })),
    createEvent: { path: clubPath, body },
    getEvent: { path },
    updateEvent: { path, body },
    cancelEvent: { path },
    saveEvent: { path },
    unsaveEvent: { path },
    createEventCalendarLink: { path },
  };
}
