import { useRoute } from '@react-navigation/native';
import { SuspensionList } from '../components/suspensions/SuspensionList.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function SuspensionsScreen() {
  const { role } = useRoute().params;
  return (
    <StackScreen title="Suspended people" subtitle="They can't use Rotunda" scroll={false}>
      <SuspensionList role={role} />
    </StackScreen>
  );
}
