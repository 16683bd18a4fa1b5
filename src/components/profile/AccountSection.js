import { useCurrentUser } from '../../data/currentUser.js';
import { RequestDeletionRow } from '../accountStatus/RequestDeletionRow.js';
import { useSignOut } from '../auth/useSignOut.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

export function AccountSection() {
  const user = useCurrentUser();
  const { confirmSignOut, isSigningOut } = useSignOut();
  return (
    <Section title="Account">
      <ListGroup>
        <ListRow icon="email-outline" title="Email" subtitle={user.email} />
        <ListRow
          icon="logout"
          title="Sign out"
          chevron={false}
          disabled={isSigningOut}
          onPress={confirmSignOut}
        />
        <RequestDeletionRow />
      </ListGroup>
    </Section>
  );
}
