import { inviteByName } from '../../src/features/clubInvites/invitations.js';
import { createClubRequest } from '../../src/features/clubRequests/service.js';
import { updateClub } from '../../src/features/clubs/service.js';
import { acceptClubInvite } from '../../src/workflows/acceptClubInvite.js';
import { registerMembers } from '../../src/workflows/addMembers.js';
import { approveClubRequest } from '../../src/workflows/approveClubRequest.js';
import { createPastContext } from '../pastContext.js';

// Indexes are those of `demo.players`.
const CLUBS = [
  {
    name: 'Club Las Encinas',
    city: 'Madrid',
    location: { address: 'Calle del Olmo 14', lat: 40.4412, lon: -3.6921 },
    adminIndex: 2,
    memberIndexes: [0, 1, 3, 4, 5, 9, 10, 12, 14, 15, 17, 18, 20, 24, 26, 29, 32, 36],
  },
  {
    name: 'Academia Norte',
    city: 'Alcobendas',
    location: { address: 'Avenida de los Fresnos 8' },
    adminIndex: 31,
    memberIndexes: [7, 18, 23, 37],
  },
  {
    name: 'Tenis El Prado',
    city: 'Getafe',
    location: { address: 'Camino del Prado 3' },
    adminIndex: 22,
    memberIndexes: [5, 8, 19, 27, 30],
  },
];

const INVITATIONS = [
  { name: 'Nuria Beltrán Sanz', memberNumber: '0141', ageInDays: 4 },
  { name: 'Ernesto Villar', memberNumber: '0142', ageInDays: 4 },
  { name: 'Pilar Domínguez Roca', memberNumber: '0143', ageInDays: 4 },
  { name: 'Guillermo Sáez', memberNumber: '0144', ageInDays: 12 },
  { name: 'Teresa Olmedo', ageInDays: 20 },
  { name: 'Alfonso Carrión', memberNumber: '0088', ageInDays: 35 },
  { name: 'Marina Escudero', memberNumber: '0091', ageInDays: 41 },
];
const JOIN_REQUESTER_INDEXES = [13, 16, 7];
const CLUB_AGE_DAYS = 300;

function requestClubAccess(context, { user, clubName, city }) {
  return createClubRequest(context, {
    user,
    clubName,
    city,
    role: 'Secretary',
    contactDetails: 'secretaria@example.com',
    message: 'We would like our members to book courts from their phones.',
  });
}

async function seedClub(context, { players, name, city, location, adminIndex, memberIndexes }) {
  const admin = players[adminIndex];
  const clubRequest = await requestClubAccess(context, { user: admin, clubName: name, city });
  const { club } = await approveClubRequest(context, { requestId: clubRequest.id });
  await updateClub(context, { clubId: club.id, adminId: admin.id, ...location });
  const entries = memberIndexes.map((playerIndex) => ({
    userId: players[playerIndex].id,
    listedName: players[playerIndex].displayName,
    memberNumber: `0${300 + playerIndex}`,
  }));
  await registerMembers(context, { club, entries, adminId: admin.id });
  return { ...club, ...location, admin };
}

async function seedPendingRegistrations(context, { club, players }) {
  for (const { ageInDays, ...invitation } of INVITATIONS) {
    const params = { clubId: club.id, adminId: club.admin.id, ...invitation };
    await inviteByName(createPastContext(context, ageInDays), params);
  }
  for (const [index, playerIndex] of JOIN_REQUESTER_INDEXES.entries()) {
    const requestContext = createPastContext(context, (JOIN_REQUESTER_INDEXES.length - index) / 3);
    await acceptClubInvite(requestContext, { code: club.joinCode, user: players[playerIndex] });
  }
}

/** Returns `clubs`: the clubs rows, each with its `admin`. */
export async function seedClubs(context, { players }) {
  const clubs = [];
  for (const definition of CLUBS) {
    clubs.push(
      await seedClub(createPastContext(context, CLUB_AGE_DAYS), { players, ...definition }),
    );
  }
  await seedPendingRegistrations(context, { club: clubs[0], players });
  await requestClubAccess(createPastContext(context, 1), {
    user: players.at(-1),
    clubName: 'Club de Tenis La Vega',
    city: 'Aranjuez',
  });
  return { clubs };
}
