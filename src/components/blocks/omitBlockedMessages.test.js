import { omitBlockedMessages } from './omitBlockedMessages.js';

const MANIFEST = { blockedPersonIndexes: [1] };
const SHOWN_MESSAGE = { personIndex: 0, text: 'Welcome' };
const BLOCKED_MESSAGE = { personIndex: 1, text: 'Go away' };

test("omits a blocked person's messages from the chunk's history", () => {
  const chunk = { snapshot: { messages: [SHOWN_MESSAGE, BLOCKED_MESSAGE] }, records: [] };

  expect(omitBlockedMessages(chunk, MANIFEST).snapshot.messages).toEqual([SHOWN_MESSAGE]);
});

test("omits only a blocked person's chat records", () => {
  const shownRecords = [
    [10, 'positions', [1, 2, 3]],
    [20, 'chat:message', SHOWN_MESSAGE],
  ];
  const chunk = {
    snapshot: { messages: [] },
    records: [...shownRecords, [30, 'chat:message', BLOCKED_MESSAGE]],
  };

  expect(omitBlockedMessages(chunk, MANIFEST).records).toEqual(shownRecords);
});
