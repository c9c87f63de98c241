import { authenticateToken } from '../../src/features/auth/service.js';
import { updateProfile } from '../../src/features/profile/service.js';
import { createPastContext } from '../pastContext.js';
import { signInWithTestLogin } from '../testLogins.js';

const ACCOUNT_AGE_DAYS = 400;
const NAMED_LOGINS = ['player', 'opponent', 'admin'];

// The first three are NAMED_LOGINS. The login of any other is `demo-<index>`.
const PLAYERS = [
  ['Lucía Ferrer', 'Madrid', 'amateur'],
  ['Marcos Vidal', 'Madrid', 'amateur'],
  ['Carmen Ruiz', 'Madrid', 'semi_pro'],
  ['Elena Soto', 'Madrid', 'amateur'],
  ['Irene Campos', 'Pozuelo de Alarcón', 'amateur'],
  ['Tomás Rey', 'Getafe', 'amateur'],
  ['Álvaro Muñoz', 'Madrid', 'amateur'],
  ['Nuria Beltrán', 'Alcobendas', 'amateur'],
  ['Javier Ortega', 'Leganés', 'amateur'],
  ['Paula Navarro', 'Madrid', 'amateur'],
  ['Diego Salas', 'Majadahonda', 'semi_pro'],
  ['Marta Iglesias', 'Alcorcón', 'amateur'],
  ['Hugo Lozano', 'Madrid', 'semi_pro'],
  ['Sara Quintana', 'Coslada', 'amateur'],
  ['Adrián Peña', 'Madrid', 'pro'],
  ['Claudia Rivas', 'Las Rozas de Madrid', 'semi_pro'],
  ['Pablo Herrero', 'Móstoles', 'amateur'],
  ['Emma Collins', 'Madrid', 'amateur'],
  ['Iñaki Etxeberria', 'Tres Cantos', 'semi_pro'],
  ['Rocío Montero', 'Fuenlabrada', 'amateur'],
  ['Daniel Prieto', 'Boadilla del Monte', 'amateur'],
  ['Ana García', 'Madrid', 'amateur'],
  ['Ana García', 'Getafe', 'semi_pro'],
  ['Sergio Blanco', 'San Sebastián de los Reyes', 'amateur'],
  ['Valentina Rossi', 'Madrid', 'pro'],
  ['Raúl Cabrera', 'Torrejón de Ardoz', 'amateur'],
  ['Beatriz Luna', 'Pozuelo de Alarcón', 'semi_pro'],
  ['Youssef Amrani', 'Parla', 'amateur'],
  ['Cristina Vega', 'Alcalá de Henares', 'amateur'],
  ['Gonzalo Marín', 'Madrid', 'semi_pro'],
  ['Alba Serrano', 'Leganés', 'amateur'],
  ['Mateo Fuentes', 'Alcobendas', 'pro'],
  ['Laura Pastor', 'Majadahonda', 'amateur'],
  ['Andrei Popescu', 'Coslada', 'semi_pro'],
  ['Noelia Crespo', 'Valdemoro', 'amateur'],
  ['Víctor Aguilar', 'Alcorcón', 'semi_pro'],
  ['María José Fernández de la Torre', 'Pinto', 'amateur'],
  ['Óscar Benítez', 'Colmenar Viejo', 'amateur'],
  ['Julia Arroyo', 'Las Rozas de Madrid', 'pro'],
  ['Fernando Gil', 'Aranjuez', 'amateur'],
];

const DESCRIPTIONS = [
  'Back on court after ten years. Steady from the baseline and always up for a third set.',
  'Left-handed, heavy topspin, working on my volleys. Happy to book the court.',
  'I have played since school and never tire of it. Serve and volley whenever I can.',
  'Juego dos veces por semana. Busco partidos igualados y una caña después.',
  'Revés a una mano y mucha paciencia. Prefiero jugar temprano.',
  'New to the area and looking for a regular weekend match.',
  'Vengo del pádel, así que subo mucho a la red. Yo llevo las bolas.',
];

// Each block is [day, start, end].
const WEEKLY_SCHEDULES = [
  [
    [2, '18:00', '22:00'],
    [4, '18:00', '22:00'],
    [6, '09:00', '13:00'],
    [0, '17:00', '20:00'],
  ],
  [
    [2, '19:00', '21:00'],
    [6, '08:00', '14:00'],
  ],
  [
    [1, '08:00', '12:00'],
    [3, '08:00', '12:00'],
    [6, '10:00', '12:00'],
  ],
  [
    [4, '18:00', '20:00'],
    [0, '16:00', '21:00'],
  ],
  [
    [3, '18:00', '22:00'],
    [6, '10:00', '12:00'],
  ],
  [
    [1, '19:00', '22:00'],
    [4, '19:00', '22:00'],
    [0, '09:00', '13:00'],
  ],
  [
    [5, '16:00', '21:00'],
    [6, '16:00', '20:00'],
  ],
  [
    [2, '20:00', '23:00'],
    [6, '09:00', '11:00'],
    [0, '18:00', '21:00'],
  ],
];

const RACQUETS = ['all_round', 'spin', 'control', 'power'];
const SURFACES = ['clay', 'clay', 'hard', 'any', 'hard', 'clay', 'grass', 'any', 'carpet'];

function buildProfile(index) {
  const [displayName, city, level] = PLAYERS[index];
  const pickItem = (items) => items[index % items.length];
  return {
    displayName,
    city,
    level,
    timeZone: 'Europe/Madrid',
    radiusKm: 25,
    description: pickItem(DESCRIPTIONS),
    racquet: pickItem(RACQUETS),
    surface: pickItem(SURFACES),
    availability: pickItem(WEEKLY_SCHEDULES).map(([day, start, end]) => ({ day, start, end })),
  };
}

async function seedPlayer(context, index) {
  const login = NAMED_LOGINS[index] ?? `demo-${index}`;
  const { user } = await signInWithTestLogin(createPastContext(context, ACCOUNT_AGE_DAYS), login);

  // Earlier players were active more recently, so they lead their city's search results.
  const lastVisitContext = createPastContext(context, index);
  const { token } = await signInWithTestLogin(lastVisitContext, login);
  await authenticateToken(lastVisitContext, { token });

  return updateProfile(context, { user, profile: buildProfile(index) });
}

export async function seedPlayers(context) {
  const players = [];
  for (const index of PLAYERS.keys()) {
    players.push(await seedPlayer(context, index));
  }
  const [player, opponent, admin] = players;
  return { player, opponent, admin, players };
}
