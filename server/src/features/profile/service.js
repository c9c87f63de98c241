import { createProblem } from '../../problems/index.js';
import { cleanLine, cleanMultilineText, requireText } from '../../utils/text.js';
import { resolveCity } from '../cities/service.js';
import { buildSearchName } from '../players/nameSearch.js';
import { buildMatchStartMinutes, mergeBlocks } from './availability.js';
import { anonymizeUser, findUserById, updateOpenAccount } from './queries.js';

async function updateUser(db, userId, changes) {
  const user = await updateOpenAccount(db, { userId, changes });
  // The account was suspended or deleted after this request was authenticated.
  if (!user) {
    throw createProblem('UNAUTHENTICATED');
  }
  return user;
}

function buildAvailabilityColumns(blocks) {
  const blockIndex = blocks.findIndex(({ start, end }) => end <= start);
  if (blockIndex !== -1) {
    const { start, end } = blocks[blockIndex];
    throw createProblem('INVALID_AVAILABILITY', {
      blockIndex,
      detail: `end must be after start, received ${start}-${end}. For time after midnight, add a block on the next day.`,
    });
  }
  const mergedBlocks = mergeBlocks(blocks);
  return {
    availability: JSON.stringify(mergedBlocks),
    matchStartMinutes: buildMatchStartMinutes(mergedBlocks),
  };
}

async function resolveLocationColumns(context, { city: text, cityId, timeZone }, locale) {
  const typedName = requireText(cleanLine(text), 'city');
  const city = await resolveCity(context, { city: typedName, cityId, timeZone, locale });
  if (city) {
    const { name, id, countryCode, lat, lon } = city;
    return { city: name, cityId: id, countryCode, lat, lon };
  }
  if (cityId) {
    throw createProblem('UNKNOWN_CITY', { detail: `No city has cityId ${cityId}` });
  }
  return { city: typedName, cityId: null, countryCode: null, lat: null, lon: null };
}

/** Saves the whole profile, which makes a new account visible. Returns the users row. */
export async function updateProfile(context, { user, profile }) {
  const displayName = requireText(cleanLine(profile.displayName), 'displayName');
  return updateUser(context.db, user.id, {
    status: 'active',
    displayName,
    searchName: buildSearchName(displayName),
    description: cleanMultilineText(profile.description),
    timeZone: profile.timeZone,
    radiusKm: profile.radiusKm,
    racquet: profile.racquet,
    surface: profile.surface,
    level: profile.level,
    ...buildAvailabilityColumns(profile.availability),
    ...(await resolveLocationColumns(context, profile, user.locale)),
  });
}

/** Changes the settings that are present. Returns the users row. */
export function updateSettings({ db }, { userId, settings }) {
  const { locale, radiusKm, mutedNotificationCategories } = settings;
  const changes = { locale, radiusKm, mutedNotificationCategories };
  const hasChanges = Object.values(changes).some((value) => value !== undefined);
  return hasChanges ? updateUser(db, userId, changes) : findUserById(db, { userId });
}

export async function updatePushToken({ db }, { userId, pushToken }) {
  await updateUser(db, userId, { pushToken });
}

export function deleteProfile({ db }, { userId }) {
  return anonymizeUser(db, { userId });
}
