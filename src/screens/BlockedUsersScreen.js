import { BlockedUserList } from '../components/blocks/BlockedUserList.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function BlockedUsersScreen() {
  return (
    <StackScreen
      title="Blocked people"
      subtitle="You can't hear or message each other"
      scroll={false}
    >
      <BlockedUserList />
    </StackScreen>
  );
}
