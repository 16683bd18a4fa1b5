import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'yaml';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { ACCOUNT_RULES } from './operations/accounts.js';
import { CONTACT_RULES } from './operations/contacts.js';
import { CONTENT_RULES } from './operations/content.js';
import { EVENT_RULES } from './operations/events.js';
import { LOCATION_RULES } from './operations/locations.js';
import { ORGANISATION_RULES } from './operations/organisations.js';
import { RECORDING_RULES } from './operations/recordings.js';
import { SAFETY_RULES } from './operations/safety.js';
import { SESSION_RULES } from './operations/sessions.js';
import { assertRule, createScenario, getRuleTitle, resolveField } from './scenario.js';

/**
 * `query`, `body` and `file` can be functions of the scenario, which then includes the result of
 * `setUp` and the signed-in `caller`.
 *
 * @typedef {object} OperationRule
 * @property {string} operationId
 * @property {string} [condition] Distinguishes the rules of one operation.
 * @property {(scenario: object) => Promise<object>} [setUp] Creates records, and returns the path parameters.
 * @property {object | Function} [query]
 * @property {object | Function} [body]
 * @property {Buffer | Function} [file]
 * @property {import('./outcomes.js').Outcomes} expected
 * @property {boolean} [returnsSecret] The owner's response must hold a non-public record.
 */

/** @type {OperationRule[]} */
const RULES = [
  ...ACCOUNT_RULES,
  ...CONTACT_RULES,
  ...CONTENT_RULES,
  ...EVENT_RULES,
  ...LOCATION_RULES,
  ...ORGANISATION_RULES,
  ...RECORDING_RULES,
  ...SAFETY_RULES,
  ...SESSION_RULES,
];

async function loadOperations() {
  const { paths } = parse(await readFile(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
  const operations = new Map();
  for (const [pathTemplate, pathItem] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(pathItem)) {
      if (method !== 'parameters') {
        operations.set(operation.operationId, { ...operation, method, pathTemplate });
      }
    }
  }
  return operations;
}

const operationsById = await loadOperations();
const server = await setUpTestServer();

async function callOperation(rule, scenario) {
  const { method, pathTemplate } = operationsById.get(rule.operationId);
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name) => {
    assert.notEqual(scenario[name], undefined, `setUp must return the path parameter ${name}`);
    return scenario[name];
  });
  const query = await resolveField(rule.query, scenario);
  const body = await resolveField(rule.body, scenario);
  const file = await resolveField(rule.file, scenario);

  const request = (scenario.caller ?? server.anonymous)[method](path).query(query ?? {});
  const response = await (file ? request.attach('file', file, 'upload') : request.send(body));
  return {
    outcome: response.status < 400 ? 'allowed' : response.body.error,
    text: response.text ?? '',
  };
}

test('the table has a rule for every OpenAPI operation', () => {
  const coveredIds = new Set(RULES.map(({ operationId }) => operationId));

  assert.deepEqual(
    [...operationsById.keys()].filter((operationId) => !coveredIds.has(operationId)),
    [],
  );
});

test('an inactive account reaches only its profile, sign-out and data deletion', () => {
  const allowedIds = [...operationsById.values()]
    .filter((operation) => operation['x-allow-inactive-account'])
    .map(({ operationId }) => operationId);

  assert.deepEqual(allowedIds.sort(), [
    'cancelDeletionRequest',
    'getCurrentUser',
    'getOwnDeletionRequest',
    'requestDeletion',
    'signOut',
  ]);
});

for (const rule of RULES) {
  test(getRuleTitle(rule.operationId, rule), async (testContext) => {
    const scenario = { ...(await createScenario(server)), testContext };
    Object.assign(scenario, await rule.setUp?.(scenario));

    await assertRule(rule, (callerName) =>
      callOperation(rule, { ...scenario, caller: scenario[callerName] }),
    );
  });
}
