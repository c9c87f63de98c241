import { openTab, signUp } from './support/appActions';
import { expect, test } from './support/fixtures';
import { chooseCity, showNextSetupStep } from './support/profileActions';

async function openCityStep(openApp) {
  const page = await openApp(null, '/');
  await signUp(page);
  await page.getByRole('textbox', { name: 'Your name' }).fill('  Ana Soler ');
  await page.getByRole('textbox', { name: 'About you' }).fill('Serve and volley.');
  await showNextSetupStep(page);
  return page;
}

async function finishSetup(page) {
  await page.getByRole('button', { name: 'Start playing' }).click();
  await expect(page.getByText('Hi, Ana')).toBeVisible();
}

test('profile setup stores every field', async ({ openApp, database }) => {
  const page = await openCityStep(openApp);
  await chooseCity(page, 'Getafe');
  await page.getByRole('radio', { name: '50 km' }).click();
  await showNextSetupStep(page);
  await page.getByRole('combobox', { name: 'Level' }).selectOption('Semi-pro');
  await page.getByRole('combobox', { name: 'Preferred surface' }).selectOption('Grass');
  await page.getByRole('combobox', { name: 'Racquet type' }).selectOption('Spin');
  await showNextSetupStep(page);
  await page.getByRole('checkbox', { name: 'Saturday morning' }).click();
  await page.getByRole('button', { name: 'Add exact times' }).click();
  await page.getByRole('combobox', { name: 'Day' }).selectOption('Friday');
  await page.getByRole('combobox', { name: 'From' }).selectOption('21:30');
  await page.getByRole('combobox', { name: 'Until' }).selectOption('24:00');
  await page.getByRole('button', { name: 'Use these times' }).click();
  await finishSetup(page);

  const { rows } = await database.query('SELECT * FROM users');
  expect(rows).toMatchObject([
    {
      display_name: 'Ana Soler',
      description: 'Serve and volley.',
      city: 'Getafe',
      lat: expect.closeTo(40.31, 1),
      radius_km: 50,
      level: 'semi_pro',
      surface: 'grass',
      racquet: 'spin',
      availability: [
        { day: 5, start: '21:30', end: '24:00' },
        { day: 6, start: '09:00', end: '13:00' },
      ],
    },
  ]);
});

test('an unknown city saves without coordinates after the advice', async ({
  openApp,
  database,
}) => {
  const page = await openCityStep(openApp);
  await page.getByRole('textbox', { name: 'City' }).fill('Villarriba del Saque');
  await expect(page.getByText('choose the nearest larger town')).toBeVisible();
  await showNextSetupStep(page);
  await page.getByRole('button', { name: 'Keep it anyway' }).click();
  await page.getByRole('heading', { name: 'How do you play?' }).waitFor();
  await showNextSetupStep(page);
  await finishSetup(page);

  const { rows } = await database.query('SELECT city, lat, lon FROM users');
  expect(rows).toEqual([{ city: 'Villarriba del Saque', lat: null, lon: null }]);
});

test('choosing a city from the prompt enables the distance search', async ({
  createPlayer,
  openApp,
}) => {
  await createPlayer({ displayName: 'Bruno Gil' });
  const ana = await createPlayer({ displayName: 'Ana Soler', city: 'Villarriba del Saque' });
  const page = await openApp(ana, '/find');

  await page.getByRole('button', { name: 'Choose a city' }).click();
  await chooseCity(page, 'Madrid');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Bruno Gil')).toBeVisible();
});

test('saving an edited profile leads to Home and updates My profile', async ({
  createPlayer,
  openApp,
}) => {
  const page = await openApp(await createPlayer({ displayName: 'Ana Soler' }), '/profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Anabel Soler');
  await page.getByRole('tab', { name: 'Game' }).click();
  await page.getByRole('combobox', { name: 'Level' }).selectOption('Semi-pro');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Hi, Anabel')).toBeVisible();

  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Anabel Soler' })).toBeVisible();
  await expect(page.getByText('Semi-pro')).toBeVisible();
});

test('leaving a changed profile asks before discarding it', async ({ createPlayer, openApp }) => {
  const page = await openApp(await createPlayer({ displayName: 'Ana Soler' }), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Anabel Soler');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Anabel Soler');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Ana Soler' })).toBeVisible();
});
