import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_POLL_COUNT, MAX_UNANSWERED_QUESTION_COUNT } from '#protocol/facilitation.js';
import { HOUR_MS, MINUTE_MS } from '#protocol/limits.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  askQuestion,
  eraseAccount,
  sendEvent,
  sendUpvote,
  sendVote,
  startPoll,
} from '../support/testFacilitation.js';
import {
  getSuccessBody,
  joinLocation,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';

const server = await setUpTestServer();

const joinNewUser = async (session) => joinSession(await server.createUser(), session);
const getLateJoinerSnapshot = async (session) => (await joinNewUser(session)).snapshot;

/** The non-host has asked the question, and nobody has voted. */
async function startSessionWithItems(settings) {
  const fixture = await startHostedSession(server, settings);
  return {
    ...fixture,
    poll: await startPoll(fixture.host),
    question: await askQuestion(fixture.nonHost),
  };
}

describe('polls', () => {
  test('trims the options and drops blank ones', async () => {
    const { host } = await startHostedSession(server);

    const poll = await startPoll(host, { options: [' Yes ', '', 'Not\nyet'] });

    assert.deepEqual(poll.options, ['Yes', 'Not yet']);
  });

  const INVALID_POLLS = {
    'a blank question': { question: ' ' },
    'one option': { options: ['Yes', ' '] },
    'options that differ only in case': { options: ['Yes', 'YES'] },
    'seven options': { options: [...'1234567'] },
    'an option of 81 characters': { options: ['Yes', 'n'.repeat(81)] },
  };
  for (const [description, fields] of Object.entries(INVALID_POLLS)) {
    test(`refuses ${description}`, async () => {
      const { host } = await startHostedSession(server);
      const payload = { question: 'Ready?', options: ['Yes', 'No'], ...fields };

      assert.equal((await host.request('poll:start', payload)).error, 'invalid_request');
    });
  }

  test('refuses a poll past the limit', async () => {
    const { host } = await startHostedSession(server);
    for (let index = 0; index < MAX_POLL_COUNT; index += 1) await startPoll(host);

    const { error } = await host.request('poll:start', {
      question: 'Ready?',
      options: ['Yes', 'No'],
    });

    assert.equal(error, 'conflict');
  });

  test('a second vote replaces the first', async () => {
    const { nonHost, poll } = await startSessionWithItems();
    await sendVote(nonHost, poll, 0);

    await sendVote(nonHost, poll, 1);

    assert.deepEqual(nonHost.getEvents('polls:changed').at(-1).updated[0].voteCounts, [0, 1, 0]);
  });

  test('a new poll closes the open one', async () => {
    const { session, host } = await startSessionWithItems();

    await startPoll(host);

    const { polls } = await getLateJoinerSnapshot(session);
    assert.deepEqual(
      polls.map(({ isOpen }) => isOpen),
      [false, true],
    );
  });

  test('refuses a vote in a closed poll', async () => {
    const { host, nonHost, poll } = await startSessionWithItems();
    await sendEvent(host, 'poll:close', { pollId: poll.id });

    const { error } = await nonHost.request('poll:vote', { pollId: poll.id, optionIndex: 0 });

    assert.equal(error, 'conflict');
  });

  test('refuses an optionIndex past the last option', async () => {
    const { nonHost, poll } = await startSessionWithItems();

    const { error } = await nonHost.request('poll:vote', { pollId: poll.id, optionIndex: 3 });

    assert.equal(error, 'invalid_request');
  });
});

describe('questions', () => {
  test('a repeated upvote counts once', async () => {
    const { session, host, question } = await startSessionWithItems();

    await sendUpvote(host, question);
    await sendUpvote(host, question);

    assert.equal((await getLateJoinerSnapshot(session)).questions[0].upvoteCount, 1);
  });

  test('an upvote can be withdrawn', async () => {
    const { session, host, question } = await startSessionWithItems();
    await sendUpvote(host, question);

    await sendUpvote(host, question, false);

    assert.equal((await getLateJoinerSnapshot(session)).questions[0].upvoteCount, 0);
  });

  for (const remover of ['host', 'nonHost']) {
    test(`the ${remover} can remove the nonHost's question`, async () => {
      const fixture = await startSessionWithItems();

      await sendEvent(fixture[remover], 'question:remove', { questionId: fixture.question.id });

      assert.deepEqual((await getLateJoinerSnapshot(fixture.session)).questions, []);
    });
  }

  test('refuses a question in a hostless session', async () => {
    const participant = await joinLocation(await server.createUser());

    assert.equal((await participant.request('question:ask', { text: 'Hi?' })).error, 'forbidden');
  });

  test("refuses a question past the author's limit of unanswered ones", async () => {
    const { nonHost } = await startHostedSession(server);
    for (let index = 0; index < MAX_UNANSWERED_QUESTION_COUNT; index += 1) {
      await askQuestion(nonHost);
    }

    assert.equal((await nonHost.request('question:ask', { text: 'And?' })).error, 'conflict');
  });
});

describe('access', () => {
  const buildPayload = ({ poll, question }) => ({
    ...poll,
    pollId: poll.id,
    optionIndex: 0,
    questionId: question.id,
    isAnswered: true,
    isUpvoted: true,
  });
  const MANAGING_EVENTS = ['poll:close', 'poll:remove', 'question:answer', 'question:remove'];

  for (const eventName of ['poll:start', ...MANAGING_EVENTS]) {
    test(`refuses ${eventName} from another non-host`, async () => {
      const fixture = await startSessionWithItems();
      const participant = await joinNewUser(fixture.session);

      assert.equal(
        (await participant.request(eventName, buildPayload(fixture))).error,
        'forbidden',
      );
    });
  }

  for (const eventName of ['poll:vote', 'question:upvote', ...MANAGING_EVENTS]) {
    test(`refuses ${eventName} from the host of another session`, async () => {
      const fixture = await startSessionWithItems();
      const { host } = await startHostedSession(server);

      assert.equal((await host.request(eventName, buildPayload(fixture))).error, 'not_found');
    });
  }

  test('a joiner gets no question or closed poll from before a visibility change', async () => {
    const { session, host, poll } = await startSessionWithItems();
    await sendEvent(host, 'poll:close', { pollId: poll.id });
    server.clock.advance(MINUTE_MS);
    const settings = { visibility: 'password', password: 'teal42' };
    getSuccessBody(await host.user.patch(`/sessions/${session.id}`).send(settings));

    const { snapshot } = await joinSession(await server.createUser(), session, {
      password: 'teal42',
    });

    assert.deepEqual([...snapshot.polls, ...snapshot.questions], []);
  });
});

describe('a block', () => {
  test("removes the blocked person's questions at once", async () => {
    const { session, nonHost } = await startSessionWithItems();
    const blocker = await joinNewUser(session);

    getSuccessBody(await blocker.user.put(`/me/blocks/${nonHost.user.id}`));

    assert.deepEqual(await blocker.waitForEvent('questions:replaced'), { questions: [] });
  });

  test("withholds the blocked person's new questions", async () => {
    const { session, nonHost } = await startHostedSession(server);
    const blocker = await joinNewUser(session);
    getSuccessBody(await blocker.user.put(`/me/blocks/${nonHost.user.id}`));

    await askQuestion(nonHost);
    const ownQuestion = await askQuestion(blocker);

    assert.deepEqual(
      blocker.getEvents('questions:changed').flatMap(({ added }) => added),
      [ownQuestion],
    );
  });
});

describe('data deletion', () => {
  test("erases the user's questions and upvotes", async () => {
    const { session, host, nonHost } = await startSessionWithItems();
    const hostQuestion = await askQuestion(host, 'Any questions?');
    await sendUpvote(nonHost, hostQuestion);

    await eraseAccount(server, nonHost.user);

    assert.deepEqual((await getLateJoinerSnapshot(session)).questions, [hostQuestion]);
  });

  test("keeps the user's vote without its user", async () => {
    const { nonHost, poll } = await startSessionWithItems();
    await sendVote(nonHost, poll, 1);

    await eraseAccount(server, nonHost.user);

    const votes = await server.context.database.query(
      'SELECT user_id, option_index FROM poll_votes WHERE poll_id = $1',
      [poll.id],
    );
    assert.deepEqual(votes, [{ userId: null, optionIndex: 1 }]);
  });
});

test('votes between two sweeps reach the others in one broadcast', async (testContext) => {
  const { session, host, poll } = await startSessionWithItems();
  const voters = await Promise.all(Array.from({ length: 10 }, () => joinNewUser(session)));
  await server.context.sweeps.stop();
  testContext.after(() => server.context.sweeps.start());

  await Promise.all(voters.map((voter) => sendVote(voter, poll, 1)));
  await server.advanceTime(0);

  const { updated } = await host.waitForEvent(
    'polls:changed',
    (changes) => changes.updated.length > 0,
  );
  assert.deepEqual(updated, [{ id: poll.id, voteCounts: [0, 10, 0] }]);
});

test("polls, questions and the user's votes survive an empty hour and a restart", async () => {
  const { session, host, nonHost, poll, question } = await startSessionWithItems({
    persistent: true,
  });
  await sendVote(nonHost, poll, 1);
  await sendUpvote(nonHost, question);
  await Promise.all([host.leave(), nonHost.leave()]);
  await server.advanceTime(HOUR_MS);
  await server.restart();

  const { snapshot } = await joinSession(nonHost.user, session);

  assert.deepEqual(snapshot.polls, [{ ...poll, voteCounts: [0, 1, 0], ownOptionIndex: 1 }]);
  assert.deepEqual(snapshot.questions, [{ ...question, upvoteCount: 1, isUpvoted: true }]);
});
