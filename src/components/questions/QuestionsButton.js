import { QUESTIONS_TAB_ID } from '../facilitation/tabIds.js';
import { IconButton } from '../ui/IconButton.js';
import { useDrawer } from '../world/chat/DrawerProvider.js';
import { selectHasHostRights } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';

const selectUnansweredCount = (state) =>
  state.questions.filter(({ isAnswered }) => !isAnswered).length;

/** Shows a host that questions are waiting. */
export function QuestionsButton() {
  const unansweredCount = useWorldSelector(selectUnansweredCount);
  const isHost = useWorldSelector(selectHasHostRights);
  const { openDrawer } = useDrawer();
  if (!isHost || unansweredCount === 0) return null;
  return (
    <IconButton
      variant="world"
      icon="comment-question-outline"
      label="Questions"
      badgeCount={unansweredCount}
      onPress={() => openDrawer(QUESTIONS_TAB_ID)}
    />
  );
}
