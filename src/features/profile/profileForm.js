import { array, mixed, number, object, string } from 'yup';

import {
  COURT_SURFACES,
  countCodePoints,
  createTextSchema,
  getDeviceTimeZone,
  LEVELS,
} from '../../utils';
import { MAX_BLOCK_COUNT, sortBlocks } from './availability';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_CITY_LENGTH = 120;
export const RACQUETS = ['power', 'control', 'spin', 'all_round', 'other'];
export const PREFERRED_SURFACES = [...COURT_SURFACES, 'any'];

/** Validates the `{ text, city }` value of a `CityField`. */
export const citySchema = mixed()
  .test('required', 'profile:city.required', ({ text }) => text.trim() !== '')
  .test(
    'maxLength',
    'common:validation.tooLong',
    ({ text }) => countCodePoints(text.trim()) <= MAX_CITY_LENGTH,
  );

export const profileSchema = object({
  displayName: createTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }).required(
    'profile:fields.displayNameRequired',
  ),
  description: createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
  location: citySchema,
  radiusKm: number().required(),
  level: string().oneOf(LEVELS),
  surface: string().oneOf(PREFERRED_SURFACES),
  racquet: string().oneOf(RACQUETS),
  availability: array().max(MAX_BLOCK_COUNT, 'profile:availability.tooManyBlocks'),
});

/** @param {import('../../api/apiTypes').User} user */
export function buildFormValues(user) {
  return {
    displayName: user.displayName ?? '',
    description: user.description,
    location: {
      text: user.city ?? '',
      city: user.cityId ? { id: user.cityId, name: user.city, country: user.country } : null,
    },
    radiusKm: user.radiusKm,
    level: user.level ?? 'amateur',
    surface: user.surface ?? 'any',
    racquet: user.racquet ?? 'all_round',
    availability: sortBlocks(user.availability),
  };
}

/** Builds the body of `PUT /me/profile` from validated form values. */
export function buildProfileBody({ location, ...otherValues }) {
  return {
    ...otherValues,
    city: location.text.trim(),
    cityId: location.city?.id ?? null,
    timeZone: getDeviceTimeZone(),
  };
}
