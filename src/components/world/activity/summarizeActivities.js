import { formatCount } from '../../../global/formatters.js';

/**
 * Something that happened in a session. It reads as `name` followed by `action`.
 *
 * @typedef {object} Activity
 * @property {string} icon
 * @property {string} name
 * @property {string} action A past tense phrase that also fits several names, such as "joined".
 * @property {boolean} [isImportant] Is reported before the others.
 */

/** Keeps a sentence left-to-right when it starts with a name in a right-to-left script. */
export const LEFT_TO_RIGHT_MARK = '\u200E';

const MAX_LISTED_NAME_COUNT = 2;
const MAX_ANNOUNCED_SUMMARY_COUNT = 3;

/** Returns "Ana", "Ana and Tom" or "Ana, Tom and 3 others". */
export function formatNames(names) {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(' and ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return `${names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')} and ${formatCount(otherCount, 'other')}`;
}

/**
 * Merges the activities that have the same action.
 *
 * @param {Activity[]} activities
 * @returns {{ icon: string, text: string }[]} Important ones first.
 */
export function summarizeActivities(activities) {
  const groupsByAction = new Map();
  const importantActivities = activities.filter(({ isImportant }) => isImportant);
  for (const { icon, name, action } of [...importantActivities, ...activities]) {
    if (!groupsByAction.has(action)) groupsByAction.set(action, { icon, names: new Set() });
    groupsByAction.get(action).names.add(name);
  }
  return [...groupsByAction].map(([action, { icon, names }]) => ({
    icon,
    text: `${formatNames([...names])} ${action}`,
  }));
}

/** Returns one announcement of bounded length, so that a busy session cannot flood the speech queue. */
export function formatAnnouncement(summaries) {
  const sentences = summaries.slice(0, MAX_ANNOUNCED_SUMMARY_COUNT).map(({ text }) => text);
  const omittedCount = summaries.length - sentences.length;
  if (omittedCount > 0) sentences.push(formatCount(omittedCount, 'more update'));
  return sentences.join('. ');
}
