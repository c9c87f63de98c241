import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import express from 'express';
import supertest from 'supertest';
import { loadLocalConfig } from '../../src/config.js';
import { renderPage } from '../../src/pages/renderPage.js';
import { createPagesRouter } from '../../src/pages/routes.js';
import { createProblem } from '../../src/problems/index.js';

const config = loadLocalConfig({
  PLAY_STORE_URL: 'https://store.test/volea',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
  IOS_TEAM_ID: 'TEAM123456',
});

function createPageRouter(context) {
  const page = { title: '"><b>Ana</b>', description: '<b>Court 2</b>', appPath: '/i/CODE' };
  return express
    .Router()
    .get('/page', (request, response) => renderPage(context, { request, response, ...page }))
    .get('/limited', () => Promise.reject(createProblem('RATE_LIMITED')));
}

const request = supertest(
  express().use(createPagesRouter({ config, features: [{ createPageRouter }] })),
);

describe('renderPage', () => {
  test('escapes markup in the title and description', async () => {
    const { text } = await request.get('/page');

    assert.match(text, /og:title" content="&quot;&gt;&lt;b&gt;Ana/);
    assert.doesNotMatch(text, /<b>/);
  });

  test('links to the app', async () => {
    await request.get('/page').expect(/href="volea:\/\/i\/CODE">Open in the app/);
  });

  test('links only to the configured stores', async () => {
    const { text } = await request.get('/page');

    assert.match(text, /href="https:\/\/store.test\/volea">Google Play/);
    assert.doesNotMatch(text, /App Store/);
  });

  test("follows the browser's language", async () => {
    await request
      .get('/page')
      .set('Accept-Language', 'es-MX,en;q=0.5')
      .expect(/Abrir en la app/);
  });

  test('prefers the lang parameter', async () => {
    await request
      .get('/page?lang=en')
      .set('Accept-Language', 'es')
      .expect(/Open in the app/);
  });

  test('refers only to assets that are served', async () => {
    const { text } = await request.get('/page');

    for (const path of text.match(/\/assets\/[\w.-]+/g)) {
      await request.get(path).expect(200);
    }
  });

  test('shows a problem as a page', async () => {
    await request
      .get('/limited')
      .expect(429)
      .expect(/<h1>Too many tries/);
  });
});

describe('/.well-known/', () => {
  test('assetlinks.json names the Android package and its signing keys', async () => {
    const { body } = await request.get('/.well-known/assetlinks.json');

    assert.deepEqual(body[0].target, {
      namespace: 'android_app',
      package_name: 'com.volea.app',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });

  test('apple-app-site-association gives the app the links and the passkeys', async () => {
    const appIds = ['TEAM123456.com.volea.app'];
    const components = [{ '/': '/i/*' }, { '/': '/c/*' }, { '/': '/e/*' }, { '/': '/m/*' }];

    const { body } = await request.get('/.well-known/apple-app-site-association');

    assert.deepEqual(body, {
      applinks: { details: [{ appIDs: appIds, components }] },
      webcredentials: { apps: appIds },
    });
  });
});
