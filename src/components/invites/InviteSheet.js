import { formatDay, formatDayAndTime } from '../../global/formatters.js';
import { sizes } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { Grid } from '../ui/Grid.js';
import { ListRow } from '../ui/ListRow.js';
import { ListSkeleton } from '../ui/ListSkeleton.js';
import { PagedGroup } from '../ui/PagedGroup.js';
import { Section } from '../ui/Section.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { useSessionInvitesQuery } from './api.js';
import { useInviteLinks } from './useInviteLinks.js';

const AUDIENCE_BY_VISIBILITY = {
  public: 'Anyone with the link can join.',
  private: 'Anyone with the link can join.',
  org: 'The link works only for members of your organisation.',
  password: "They'll need the password too. It isn't in the link.",
};

export function InviteSheet({ session, ...sheetProps }) {
  return (
    <Sheet
      title="Invite people"
      subtitle={AUDIENCE_BY_VISIBILITY[session.visibility]}
      {...sheetProps}
    >
      <InviteLinks session={session} />
    </Sheet>
  );
}

function InviteLinks({ session }) {
  const query = useSessionInvitesQuery(session.id);
  const { shareLink, copyLink, confirmRevocation, pendingKey } = useInviteLinks(session);

  function renderInvite({ id, createdAt, expiresAt }) {
    return (
      <ListRow
        icon="link-variant"
        title={formatDayAndTime(createdAt)}
        subtitle={`Expires ${formatDay(expiresAt)}`}
        trailing={
          <Button
            pill
            variant="dangerOutline"
            label="Revoke"
            accessibilityLabel={`Revoke the link from ${formatDayAndTime(createdAt)}`}
            loading={pendingKey === id}
            onPress={() => confirmRevocation(id)}
          />
        }
      />
    );
  }

  return (
    <>
      <Grid>
        <Button
          icon="share-variant-outline"
          label="Share link"
          loading={pendingKey === 'share'}
          onPress={shareLink}
        />
        <Button
          variant="outline"
          icon="content-copy"
          label="Copy link"
          loading={pendingKey === 'copy'}
          onPress={copyLink}
        />
      </Grid>
      <Section title="Active links">
        <PagedGroup
          query={query}
          renderItem={renderInvite}
          moreLabel="Show more links"
          skeleton={<ListSkeleton rowCount={1} leadingSize={sizes.iconTile} />}
          errorTitle="The links didn't load"
          empty={
            <Text variant="caption">
              None yet. A link that you share lasts seven days, and you can revoke it here.
            </Text>
          }
        />
      </Section>
    </>
  );
}
