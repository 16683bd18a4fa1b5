import { FACILITATION_SERVER_EVENTS } from '@rotunda/protocol/facilitation.js';

/** An entry of `updated` holds an `id` and the changed fields. One for an unknown item is ignored. */
function applyListChanges(items, { added, updated, removedIds }) {
  const updatesById = new Map(updated.map((update) => [update.id, update]));
  return [...items, ...added]
    .filter(({ id }) => !removedIds.includes(id))
    .map((item) => (updatesById.has(item.id) ? { ...item, ...updatesById.get(item.id) } : item));
}

export const pollsSlice = {
  initialState: [],
  handlers: { [FACILITATION_SERVER_EVENTS.pollsChanged]: applyListChanges },
};

export const questionsSlice = {
  initialState: [],
  handlers: {
    [FACILITATION_SERVER_EVENTS.questionsChanged]: applyListChanges,
    [FACILITATION_SERVER_EVENTS.questionsReplaced]: (_previousQuestions, { questions }) =>
      questions,
  },
};
