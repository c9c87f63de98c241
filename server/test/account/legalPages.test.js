import { test } from 'node:test';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer({ environment: { CONTACT_EMAIL: 'team@volea.test' } });

for (const [path, expectedHeading] of [
  ['/terms', 'Terms of use'],
  ['/terms?lang=es', 'Condiciones de uso'],
  ['/privacy', 'Privacy'],
  ['/privacy?lang=es', 'Privacidad'],
  ['/delete-account', 'Delete your account'],
  ['/delete-account?lang=es', 'Eliminar tu cuenta'],
]) {
  test(`${path} is served with no token`, async () => {
    await server.request.get(path).expect(200, new RegExp(`<h1>${expectedHeading}</h1>`));
  });
}

test('a page links to CONTACT_EMAIL', async () => {
  await server.request.get('/privacy').expect(/href="mailto:team@volea\.test"/);
});

test('GET /contact returns CONTACT_EMAIL', async () => {
  const user = await createTestUser(server);

  await server.requestAs(user).get('/contact').expect(200, { email: 'team@volea.test' });
});
