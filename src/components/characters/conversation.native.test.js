import { AI_REPLY_TIMEOUT_MS } from '@rotunda/protocol/characters.js';
import { requestEvent } from '../../data/socketClient.js';
import { createConversation } from './conversation.js';

jest.mock('../../data/socketClient.js');

const TIMEOUT_TEXT = 'The character is thinking — try again';

let conversation;

beforeEach(async () => {
  jest.useFakeTimers();
  requestEvent.mockImplementation(async (_eventName, { text }, { onResult }) =>
    onResult({ promptId: `${text}Id` }),
  );
  conversation = createConversation();
  await conversation.sendPrompt('guide', 'first');
});

afterEach(() => jest.useRealTimers());

test('filters a reply that the server sent unfiltered', () => {
  conversation.applyReply({ promptId: 'firstId', text: '#HELLO THERE FRIEND' });

  expect(conversation.getExchange().text).toBe('Hello there friend');
});

test('keeps a reply that arrives 1 ms before the timeout', () => {
  jest.advanceTimersByTime(AI_REPLY_TIMEOUT_MS - 1);
  conversation.applyReply({ promptId: 'firstId', text: 'Hello' });
  jest.advanceTimersByTime(1);

  expect(conversation.getExchange().text).toBe('Hello');
});

test('drops a reply that arrives after the timeout', () => {
  jest.advanceTimersByTime(AI_REPLY_TIMEOUT_MS);

  conversation.applyReply({ promptId: 'firstId', text: 'Hello' });

  expect(conversation.getExchange().text).toBe(TIMEOUT_TEXT);
});

test('drops the reply to an earlier prompt', async () => {
  await conversation.sendPrompt('guide', 'second');

  conversation.applyReply({ promptId: 'firstId', text: 'Hello' });

  expect(conversation.getExchange()).toMatchObject({ question: 'second', status: 'thinking' });
});

test('drops a reply that arrives after clearExchange', () => {
  conversation.clearExchange();

  conversation.applyReply({ promptId: 'firstId', text: 'Hello' });

  expect(conversation.getExchange()).toBeNull();
});

test('keeps the reply after its bubble is hidden', () => {
  conversation.applyReply({ promptId: 'firstId', text: 'Hello' });

  jest.runOnlyPendingTimers();

  expect(conversation.getExchange()).toMatchObject({ text: 'Hello', isBubbleShown: false });
});
