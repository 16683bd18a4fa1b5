import { UserSessionList } from '../components/sessions/UserSessionList.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function UserSessionsScreen() {
  return (
    <StackScreen title="Your sessions" scroll={false}>
      <UserSessionList />
    </StackScreen>
  );
}
