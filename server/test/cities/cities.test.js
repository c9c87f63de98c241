import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { queryRows } from '../../src/database/query.js';
import { NEARBY_CITIES_SQL } from '../../src/features/cities/queries.js';
import { resolveCity } from '../../src/features/cities/service.js';
import { buildRadiusBindings, calculateDistanceKm } from '../../src/utils/geo.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestAccount } from '../support/userFixtures.js';

const server = setUpTestServer();

const formatCity = (city) => city && `${city.name}, ${city.country}`;

describe('resolveCity', () => {
  const cases = [
    ['  ALCALA   de henares ', 'UTC', 'Alcalá de Henares, Spain'],
    ['Londres', 'UTC', 'London, United Kingdom'],
    ['CDMX', 'UTC', 'Mexico City, Mexico'],
    ['Valencia', 'Europe/Madrid', 'Valencia, Spain'],
    ['Valencia', 'UTC', 'Valencia, Venezuela'],
    ['Valencia, España', 'UTC', 'Valencia, Spain'],
    ['Valencia Spain', 'UTC', 'Valencia, Spain'],
    ['Valencia (Venezuela)', 'Europe/Madrid', 'Valencia, Venezuela'],
    ['Paris, Texas', 'Europe/Paris', 'Paris, United States'],
    ['Toledo, Ohio, USA', 'Europe/Madrid', 'Toledo, United States'],
    ['Barcelona, Cataluña', 'America/Caracas', 'Barcelona, Spain'],
    ['Getafe, Comunidad de Madrid', 'UTC', 'Getafe, Spain'],
    ['Marbella, Málaga', 'UTC', 'Marbella, Spain'],
    ['Marbella Málaga', 'UTC', 'Marbella, Spain'],
    ['28001 Madrid', 'Europe/Madrid', 'Madrid, Spain'],
    ['Valencia de Don Juan', 'Europe/Madrid', null],
    ['Bilbao, País Vasco', 'UTC', 'Bilbao, Spain'],
    ['Getafe, France', 'Europe/Madrid', null],
    ['Getaf', 'Europe/Madrid', null],
    ['%', 'UTC', null],
  ];
  for (const [city, timeZone, expectedCity] of cases) {
    test(`resolves "${city}" in ${timeZone} to ${expectedCity}`, async () => {
      assert.equal(formatCity(await resolveCity(server.context, { city, timeZone })), expectedCity);
    });
  }
});

describe('GET /cities', () => {
  async function listSuggestions(query, settings) {
    const agent = server.requestAs(await createTestAccount(server, settings));
    return (await agent.get('/cities').query(query).expect(200)).body.items.map(formatCity);
  }

  test("suggests the largest city of the phone's time zone first", async () => {
    const [firstCity] = await listSuggestions({ query: 'bar', timeZone: 'America/Bogota' });

    assert.equal(firstCity, 'Barranquilla, Colombia');
  });

  test("names cities and countries in the caller's locale", async () => {
    const [firstCity] = await listSuggestions({ query: 'london' }, { locale: 'es' });

    assert.equal(firstCity, 'Londres, Reino Unido');
  });

  test("names Spain's regions in Spanish for a Spanish caller", async () => {
    const agent = server.requestAs(await createTestAccount(server, { locale: 'es' }));

    const { body } = await agent.get('/cities').query({ query: 'Bilbao' });

    assert.equal(body.items[0].region, 'País Vasco');
  });

  test('still suggests a city whose qualifier is not recognized', async () => {
    assert.deepEqual(await listSuggestions({ query: 'Getafe, zona sur' }), ['Getafe, Spain']);
  });

  test('suggests a city whose name is followed by a district', async () => {
    const suggestions = await listSuggestions({
      query: 'Madrid centro',
      timeZone: 'Europe/Madrid',
    });

    assert.deepEqual(suggestions, ['Madrid, Spain']);
  });

  test('accepts reserved characters that the client did not escape', async () => {
    const [firstCity] = await listSuggestions("query=L'Aquila,+Italia&timeZone=Europe/Rome");

    assert.match(firstCity, /Aquila, Italy/);
  });

  test('returns at most 8 suggestions', async () => {
    assert.equal((await listSuggestions({ query: 's' })).length, 8);
  });
});

describe('NEARBY_CITIES_SQL', () => {
  const origins = {
    Madrid: { lat: 40.4165, lon: -3.7026 },
    'the 180th meridian': { lat: -17, lon: -179.9 },
    'the Arctic Circle': { lat: 68.5, lon: 31 },
  };
  for (const [name, origin] of Object.entries(origins)) {
    test(`agrees with a scan of every city near ${name}`, async () => {
      const listIds = (cities) => cities.map(({ id }) => id).sort();
      const cities = await server.db('cities').select('id', 'lat', 'lon');
      const expectedIds = listIds(
        cities.filter((city) => calculateDistanceKm(origin, city) <= 200),
      );

      const bindings = buildRadiusBindings({ ...origin, radiusKm: 200 });
      const nearbyCities = await queryRows(server.db, NEARBY_CITIES_SQL, bindings);

      assert.notEqual(expectedIds.length, 0);
      assert.deepEqual(listIds(nearbyCities), expectedIds);
    });
  }
});
