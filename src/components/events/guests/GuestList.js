import { getAccountName } from '../../../global/formatters.js';
import { colors, sizes } from '../../../global/theme.js';
import { AvatarPortrait } from '../../avatars/AvatarPortrait.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { IconButton } from '../../ui/IconButton.js';
import { IconTile } from '../../ui/IconTile.js';
import { ListRow } from '../../ui/ListRow.js';
import { PagedList } from '../../ui/PagedList.js';
import { Text } from '../../ui/Text.js';
import { useAction } from '../../ui/useAction.js';
import { EVENTS_RESOURCE, removeGuest, useGuestsQuery } from '../api.js';
import { isEventCurrent } from '../eventText.js';

function RemoveGuestButton({ event, guest }) {
  const { runAction, pendingKey } = useAction([EVENTS_RESOURCE]);
  const name = getAccountName(guest);

  function confirmRemoval() {
    const consequence =
      event.visibility === 'private'
        ? 'If they have the invite link, reset it too.'
        : 'They can still see the event and RSVP again.';
    runAction({
      key: guest.id,
      question: {
        title: `Remove ${name}?`,
        message: `They lose their invitation and their place. ${consequence}`,
        confirmLabel: 'Remove guest',
        destructive: true,
      },
      sendRequest: () => removeGuest(event.id, guest.id),
      successMessage: 'Guest removed',
    });
  }

  return (
    <IconButton
      icon="close"
      iconSize={sizes.icon}
      label={`Remove ${name}`}
      loading={pendingKey === guest.id}
      onPress={confirmRemoval}
    />
  );
}

function GuestRow({ event, guest }) {
  const leading = guest.avatar ? (
    <AvatarPortrait avatar={guest.avatar} size={sizes.portrait} />
  ) : (
    <IconTile icon="email-outline" tone="neutral" />
  );
  return (
    <ListRow
      leading={leading}
      title={getAccountName(guest)}
      titleLineCount={1}
      trailing={isEventCurrent(event) && <RemoveGuestButton event={event} guest={guest} />}
    >
      <Text variant="metadata" numberOfLines={1}>
        {guest.isGoing ? (
          <Text variant="count" color={colors.success}>
            Going
          </Text>
        ) : (
          'Invited'
        )}
        {Boolean(guest.displayName) && ` · ${guest.email}`}
      </Text>
    </ListRow>
  );
}

export function GuestList({ event }) {
  const query = useGuestsQuery(event.id);
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <GuestRow event={event} guest={item} />}
      errorTitle="The guest list didn't load"
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title="No guests"
          message="People appear here when you invite them or they RSVP."
        />
      }
    />
  );
}
