import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { CLIENT_EVENTS } from '#protocol/socketEvents.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { sendEvent } from '../support/testFacilitation.js';
import { createSession, joinSession } from '../support/testSessions.js';
import { connectSocket } from '../support/testSockets.js';
import { FORBIDDEN_TO_OTHERS } from './outcomes.js';
import { assertRule, createScenario, getRuleTitle, resolveField } from './scenario.js';
import { FACILITATION_RULES } from './socketEvents/facilitation.js';
import { PRESENTING_RULES } from './socketEvents/presenting.js';
import { SESSION_RULES } from './socketEvents/sessions.js';
import { VOICE_RULES } from './socketEvents/voice.js';

/**
 * The owner is the `host` of a public `session`, in which the colleague is the `guest`.
 *
 * @typedef {object} SocketRule
 * @property {string} eventName
 * @property {string} [condition] Distinguishes the rules of one event.
 * @property {object} [settings] Of the owner's session.
 * @property {keyof typeof CONNECTORS_BY_CALLER_ROLE} [callerRole] What the three other users are. Without
 *   it they are participants, and the rule runs again to check that non-participants are refused.
 * @property {(scenario: object) => Promise<object>} [setUp] Creates records, and extends the scenario.
 * @property {object | Function} [payload]
 * @property {(connection: object, scenario: object) => Promise<object>} [send] Replaces the emit.
 * @property {import('./outcomes.js').Outcomes} expected
 */

/** @type {SocketRule[]} */
const RULES = [...FACILITATION_RULES, ...PRESENTING_RULES, ...SESSION_RULES, ...VOICE_RULES];

const server = await setUpTestServer();
afterEach(() => server.context.io.local.disconnectSockets(true));

async function connectAsHostsElsewhere([freeUser, otherMember, otherAdmin]) {
  const session = await createSession(otherAdmin);
  const connections = await Promise.all(
    [freeUser, otherMember, otherAdmin].map((user) => joinSession(user, session)),
  );
  for (const { id: userId } of [freeUser, otherMember]) {
    await sendEvent(connections.at(-1), 'role:set', { userId, role: 'coHost' });
  }
  return connections;
}

const CONNECTORS_BY_CALLER_ROLE = {
  participants: (users, session) => Promise.all(users.map((user) => joinSession(user, session))),
  nonParticipants: (users) => Promise.all(users.map((user) => user.connect())),
  hostsElsewhere: connectAsHostsElsewhere,
};

async function createSessionScenario({ settings, callerRole }) {
  const scenario = await createScenario(server);
  const session = await createSession(scenario.owner, settings);
  const host = await joinSession(scenario.owner, session);
  const guest = await joinSession(scenario.colleague, session);
  const otherUsers = [scenario.freeUser, scenario.otherMember, scenario.otherAdmin];
  const [freeUser, otherMember, otherAdmin] = await CONNECTORS_BY_CALLER_ROLE[callerRole](
    otherUsers,
    session,
  );
  const connections = { freeUser, otherMember, otherAdmin, owner: host };
  return { ...scenario, session, host, guest, connections };
}

/** Returns the acknowledgement, or the error of a refused handshake. */
async function sendRuleEvent(rule, scenario, callerName) {
  let connection = scenario.connections[callerName];
  try {
    connection ??= await connectSocket(server.url);
  } catch (handshakeError) {
    return handshakeError.data;
  }
  const callerScenario = { ...scenario, caller: scenario[callerName] };
  if (rule.send) return rule.send(connection, callerScenario);
  return connection.request(rule.eventName, await resolveField(rule.payload, callerScenario));
}

function expandRule(rule) {
  if (rule.callerRole) return [rule];
  return [
    { ...rule, callerRole: 'participants' },
    { ...rule, callerRole: 'nonParticipants', expected: FORBIDDEN_TO_OTHERS },
  ];
}

test('the table has a rule for every socket event', () => {
  const coveredNames = new Set(RULES.map(({ eventName }) => eventName));
  const eventNames = [...server.context.socketHandlers.keys(), CLIENT_EVENTS.position];

  assert.deepEqual(
    eventNames.filter((eventName) => !coveredNames.has(eventName)),
    [],
  );
});

for (const rule of RULES.flatMap(expandRule)) {
  test(getRuleTitle(`${rule.eventName} by ${rule.callerRole}`, rule), async () => {
    const scenario = await createSessionScenario(rule);
    Object.assign(scenario, await rule.setUp?.(scenario));

    await assertRule(rule, async (callerName) => {
      const result = await sendRuleEvent(rule, scenario, callerName);
      return { outcome: result.error ?? 'allowed', text: JSON.stringify(result) };
    });
  });
}
