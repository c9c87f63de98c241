import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { joinOpenApiFragments } from '../../scripts/joinOpenApiFragments.js';
import { features } from '../../src/features/index.js';
import { collectNotificationTypes } from '../../src/features/notifications/rendering.js';
import { collectTasks } from '../../src/jobs/worker.js';

const PROBLEM_DIRECTORY = new URL('../../src/problems/', import.meta.url);
const { paths, components } = joinOpenApiFragments();

function assertUnique(names) {
  assert.deepEqual(
    names.filter((name, index) => names.indexOf(name) !== index),
    [],
  );
}

test('every operationId is unique', () => {
  assertUnique(
    Object.values(paths)
      .flatMap(Object.values)
      .map(({ operationId }) => operationId),
  );
});

test('every problem code is defined once', async () => {
  const fileNames = readdirSync(PROBLEM_DIRECTORY).filter((name) => name !== 'index.js');
  const modules = await Promise.all(
    fileNames.map((name) => import(new URL(name, PROBLEM_DIRECTORY))),
  );

  assertUnique(modules.flatMap(Object.values).flatMap(Object.keys));
});

for (const key of ['tasks', 'notificationTypes']) {
  test(`no two features share a name in ${key}`, () => {
    assertUnique(features.flatMap((feature) => Object.keys(feature[key] ?? {})));
  });
}

test('every cron item names a task', () => {
  const tasks = collectTasks(features);
  const cronItems = features.flatMap((feature) => feature.cronItems ?? []);

  assert.deepEqual(
    cronItems.filter(({ task }) => !tasks[task]),
    [],
  );
});

test('every notification type has a category and a tab of the contract', () => {
  for (const [type, { category, tab }] of Object.entries(collectNotificationTypes(features))) {
    assert.ok(components.schemas.NotificationCategory.enum.includes(category), type);
    assert.ok(components.schemas.NotificationTab.enum.includes(tab), type);
  }
});
