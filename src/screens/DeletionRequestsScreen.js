import { useRoute } from '@react-navigation/native';
import { DELETION_DEADLINE_DAYS } from '@rotunda/protocol/organisations.js';
import { DeletionRequestList } from '../components/administration/DeletionRequestList.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function DeletionRequestsScreen() {
  const { role } = useRoute().params;
  return (
    <StackScreen
      title="Deletion requests"
      subtitle={`Completed automatically after ${DELETION_DEADLINE_DAYS} days`}
      scroll={false}
    >
      <DeletionRequestList role={role} />
    </StackScreen>
  );
}
