import { useRoute } from '@react-navigation/native';
import { UpgradeRequestList } from '../components/administration/UpgradeRequestList.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function UpgradeRequestsScreen() {
  const { role } = useRoute().params;
  return (
    <StackScreen
      title="Upgrade requests"
      subtitle="People who want to host and build"
      scroll={false}
    >
      <UpgradeRequestList role={role} />
    </StackScreen>
  );
}
