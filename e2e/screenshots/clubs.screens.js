import { ALL_STATES, defineScreens, QUERY_STATES } from '../support/defineScreens';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const PASTED_LIST = `Nº socio;Apellidos;Nombre
0012;Muñoz Peña;Álvaro
0013;Ortega Lara;Javier
0020;García;Ana
0031;;
0047;Ibáñez;María José
0103;Güell i Roig;Núria
0104;O'Connor;Seán
0142;Villar;Ernesto
0230;de la Torre;Inés
0231;Prévost;Jean-Luc
0232;Arce;Gloria
0300;Ferrer Mas;Lucía
0047;Ibáñez;María José`;

function createClubPathResolver(suffix = '') {
  return async ({ api }) => `/clubs/${(await api.get('/clubs')).items[0].id}${suffix}`;
}

/** Resolves to the detail screen of the first item in the club's `listName` that matches `name`. */
function createItemPathResolver(listName, name) {
  return async ({ api }) => {
    const listPath = await createClubPathResolver(`/${listName}`)({ api });
    return `${listPath}/${(await api.get(`${listPath}?name=${name}`)).items[0].id}`;
  };
}

function createInvitePathResolver(codeSql) {
  return async ({ database }) => `/c/${(await database.query(codeSql)).rows[0].code}`;
}

const resolvePersonalInvitePath = createInvitePathResolver(
  "SELECT code FROM club_invitations WHERE member_number = '0141'",
);

/** The last demo player has a club request. */
function defineRequestScreen(state) {
  return {
    name: `clubs-request-${state}`,
    login: 'demo-39',
    path: async ({ database, account }) => {
      const reason = state === 'rejected' ? 'We could not reach you at that address.' : null;
      await database.query(
        'UPDATE club_requests SET state = $1, rejection_reason = $2 WHERE user_id = $3',
        [state, reason, account.id],
      );
      return '/club-access';
    },
  };
}

function defineAdminScreen(name, pathSuffix, options) {
  return { name, login: 'admin', path: createClubPathResolver(pathSuffix), ...options };
}

function createButtonPress(labelKey) {
  return ({ page, t }) =>
    page
      .getByRole('button', { name: t(labelKey) })
      .first()
      .click();
}

async function searchCandidates({ page, t }, text) {
  await page.getByRole('searchbox', { name: t('members:register.search') }).fill(text);
}

async function previewList({ page, t }, text = PASTED_LIST) {
  await page.getByRole('textbox', { name: t('members:import.paste') }).fill(text);
  await page.getByRole('button', { name: t('members:import.previewText') }).click();
}

defineScreens([
  { name: 'clubs-tab', path: '/clubs', states: ALL_STATES },
  { name: 'clubs-tab-admin', login: 'admin', path: '/clubs' },
  { name: 'clubs-tab-waiting', login: 'demo-13', path: '/clubs' },
  { name: 'clubs-detail', path: createClubPathResolver(), states: QUERY_STATES },
  {
    name: 'clubs-leave',
    path: createClubPathResolver(),
    prepare: createButtonPress('clubs:leave.action'),
  },
  { name: 'clubs-request-form', path: '/club-access', states: ['loading', 'error'] },
  {
    name: 'clubs-request-invalid',
    path: '/club-access',
    prepare: createButtonPress('clubs:request.send'),
  },
  ...['approved', 'rejected', 'pending'].map(defineRequestScreen),
  {
    name: 'clubs-invite-personal',
    login: 'demo-7',
    path: resolvePersonalInvitePath,
    states: ['loading', 'error'],
  },
  {
    name: 'clubs-invite-expired',
    login: 'demo-7',
    path: createInvitePathResolver(
      "SELECT code FROM club_invitations WHERE member_number = '0088'",
    ),
  },
  {
    name: 'clubs-invite-join',
    path: createInvitePathResolver("SELECT join_code AS code FROM clubs WHERE city = 'Getafe'"),
  },
  {
    name: 'clubs-invite-requested',
    login: 'demo-13',
    path: createInvitePathResolver("SELECT join_code AS code FROM clubs WHERE city = 'Madrid'"),
  },
  {
    name: 'clubs-invite-page',
    login: null,
    prepare: async ({ page, apiUrl, database }) => {
      await page.goto(`${apiUrl}${await resolvePersonalInvitePath({ database })}`);
    },
  },
  defineAdminScreen('clubs-admin', '/admin', { states: QUERY_STATES }),
  defineAdminScreen('clubs-settings', '/settings'),
  defineAdminScreen('members-register', '/register'),
  defineAdminScreen('members-register-results', '/register', {
    prepare: async (context) => {
      await searchCandidates(context, 'al');
      await context.page.getByRole('checkbox').first().click();
      await searchCandidates(context, 'mar');
      await context.page
        .getByText(context.t('members:register.resultCount', { count: 4 }))
        .waitFor();
      await context.page.getByRole('checkbox').first().click();
    },
  }),
  defineAdminScreen('members-register-no-results', '/register', {
    prepare: async (context) => {
      await searchCandidates(context, 'Gloria Arce');
      await context.page.getByText(context.t('members:register.emptyTitle')).waitFor();
    },
  }),
  defineAdminScreen('members-qr', '/qr', { states: ['loading'] }),
  defineAdminScreen('members-invite', '/invite'),
  defineAdminScreen('members-list', '/members', { states: QUERY_STATES }),
  defineAdminScreen('members-invited', '/members?segment=invited'),
  defineAdminScreen('members-no-invitations', '/members?segment=invited', { login: 'demo-31' }),
  defineAdminScreen('members-requests', '/members?segment=requests'),
  defineAdminScreen('members-no-requests', '/members?segment=requests', { login: 'demo-31' }),
  {
    name: 'members-detail',
    login: 'admin',
    path: createItemPathResolver('members', 'lucia'),
    states: ['loading'],
  },
  {
    name: 'members-number',
    login: 'admin',
    path: createItemPathResolver('members', 'lucia'),
    prepare: createButtonPress('members:detail.number'),
  },
  {
    name: 'members-remove',
    login: 'admin',
    path: createItemPathResolver('members', 'lucia'),
    prepare: createButtonPress('members:remove.action'),
  },
  {
    name: 'members-invitation',
    login: 'admin',
    path: createItemPathResolver('invitations', 'pilar'),
  },
  {
    name: 'members-invitation-expired',
    login: 'admin',
    path: createItemPathResolver('invitations', '0088'),
  },
  defineAdminScreen('members-invitation-closed', `/invitations/${UNKNOWN_ID}`),
  defineAdminScreen('members-import', '/import'),
  defineAdminScreen('members-import-refused', '/import', {
    prepare: (context) => previewList(context, 'Nombre;Apellidos;\nAna;Soler;Paz'),
  }),
  defineAdminScreen('members-import-preview', '/import', {
    prepare: async (context) => {
      await previewList(context);
      await context.page.getByRole('checkbox').first().click();
    },
  }),
  defineAdminScreen('members-import-preview-end', '/import', {
    prepare: async (context) => {
      await previewList(context);
      await context.page.getByRole('checkbox').first().hover();
      await context.page.mouse.wheel(0, 3000);
    },
  }),
  defineAdminScreen('members-import-namesakes', '/import', {
    prepare: async (context) => {
      await previewList(context);
      await context.page.getByRole('button', { name: /Ana García/ }).click();
    },
  }),
  defineAdminScreen('members-import-result', '/import', {
    login: 'demo-22',
    prepare: async ({ page, t, database, account }) => {
      await database.query('DELETE FROM club_invitations WHERE invited_by = $1', [account.id]);
      await previewList({ page, t }, 'Gloria Arce\nInés de la Torre');
      await page.getByRole('button', { name: t('members:import.submit', { count: 2 }) }).click();
    },
  }),
]);
