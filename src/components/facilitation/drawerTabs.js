import { PollsTab } from '../polls/PollsTab.js';
import { QuestionsTab } from '../questions/QuestionsTab.js';
import { selectIsHosted } from './selectors.js';
import { POLLS_TAB_ID, QUESTIONS_TAB_ID } from './tabIds.js';

export const FACILITATION_DRAWER_TABS = [
  { id: QUESTIONS_TAB_ID, label: 'Q&A', Component: QuestionsTab, isAvailable: selectIsHosted },
  { id: POLLS_TAB_ID, label: 'Polls', Component: PollsTab, isAvailable: selectIsHosted },
];
