import { askQuestion, raiseHand, startPoll } from '../../support/testFacilitation.js';
import { FORBIDDEN_TO_OTHERS, HIDDEN_FROM_OTHERS, SIGNED_IN } from '../outcomes.js';

async function setUpRaisedHand({ guest }) {
  await raiseHand(guest);
  return { userId: guest.user.id };
}

async function setUpPoll({ host }) {
  return { pollId: (await startPoll(host)).id };
}

async function setUpQuestion({ guest }) {
  return { questionId: (await askQuestion(guest)).id };
}

/** The events that name a participant, poll or question of the owner's session. */
const TARGETED_RULES = [
  {
    eventName: 'hand:lower',
    setUp: setUpRaisedHand,
    payload: ({ userId }) => ({ userId }),
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'hand:invite',
    setUp: setUpRaisedHand,
    payload: ({ userId }) => ({ userId }),
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'poll:vote',
    setUp: setUpPoll,
    payload: ({ pollId }) => ({ pollId, optionIndex: 1 }),
    expected: SIGNED_IN,
  },
  {
    eventName: 'poll:close',
    setUp: setUpPoll,
    payload: ({ pollId }) => ({ pollId }),
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'poll:remove',
    setUp: setUpPoll,
    payload: ({ pollId }) => ({ pollId }),
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'question:upvote',
    setUp: setUpQuestion,
    payload: ({ questionId }) => ({ questionId, isUpvoted: true }),
    expected: SIGNED_IN,
  },
  {
    eventName: 'question:answer',
    setUp: setUpQuestion,
    payload: ({ questionId }) => ({ questionId, isAnswered: true }),
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'question:remove',
    setUp: setUpQuestion,
    payload: ({ questionId }) => ({ questionId }),
    expected: FORBIDDEN_TO_OTHERS,
  },
];

export const FACILITATION_RULES = [
  { eventName: 'reaction:send', payload: { reactionId: 'clap' }, expected: SIGNED_IN },
  { eventName: 'hand:set', payload: { isRaised: true }, expected: SIGNED_IN },
  {
    eventName: 'hand:lower',
    condition: 'all hands',
    setUp: setUpRaisedHand,
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'poll:start',
    payload: { question: 'Ready?', options: ['Yes', 'No'] },
    expected: FORBIDDEN_TO_OTHERS,
  },
  { eventName: 'question:ask', payload: { text: 'When is lunch?' }, expected: SIGNED_IN },
  { eventName: 'audience:gather', expected: FORBIDDEN_TO_OTHERS },
  { eventName: 'audience:seat', expected: FORBIDDEN_TO_OTHERS },

  ...TARGETED_RULES,
  ...TARGETED_RULES.map((rule) => ({
    ...rule,
    callerRole: 'hostsElsewhere',
    expected: HIDDEN_FROM_OTHERS,
  })),
];
