import { DELETION_DEADLINE_DAYS } from '@rotunda/protocol/organisations.js';
import { countDaysLeft, formatDaysLeft, getAccountName } from '../../global/formatters.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { useAction } from '../ui/useAction.js';
import { ADMINISTRATION_RESOURCE, completeDeletionRequest, useAdministrationList } from './api.js';
import { RequestCard } from './RequestCard.js';
import { RequestList } from './RequestList.js';

const URGENT_DAY_COUNT = 7;

function createQuestion({ user, orgId }) {
  const sentences = [
    `This erases the account, avatar, uploads, messages and recordings of ${user.email}.`,
    orgId && 'What they shared with the organisation passes to its longest-serving admin.',
    "It can't be undone.",
  ];
  return {
    title: 'Delete their data now?',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Delete for good',
    destructive: true,
  };
}

export function DeletionRequestList({ role }) {
  const query = useAdministrationList('/deletion-requests', { role, state: 'pending' });
  const { runAction, pendingKey } = useAction([ADMINISTRATION_RESOURCE]);

  function completeRequest(request) {
    runAction({
      key: request.id,
      question: createQuestion(request),
      sendRequest: () => completeDeletionRequest(request.id),
      successMessage: 'Their data has been deleted.',
    });
  }

  function renderRequest({ item: request }) {
    const tone = countDaysLeft(request.dueAt) <= URGENT_DAY_COUNT ? 'error' : 'warning';
    return (
      <RequestCard
        request={request}
        badge={<Badge tone={tone} label={formatDaysLeft(request.dueAt)} />}
      >
        <Button
          pill
          variant="dangerOutline"
          icon="trash-can-outline"
          label="Delete data"
          accessibilityLabel={`Delete data of ${getAccountName(request.user)}`}
          loading={pendingKey === request.id}
          onPress={() => completeRequest(request)}
        />
      </RequestCard>
    );
  }

  return (
    <RequestList
      query={query}
      renderItem={renderRequest}
      emptyTitle="No deletion requests"
      emptyMessage={`When someone asks for their data to be deleted, you have ${DELETION_DEADLINE_DAYS} days to do it here.`}
    />
  );
}
