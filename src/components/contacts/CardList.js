import { useState } from 'react';
import { sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { ListSkeleton } from '../ui/ListSkeleton.js';
import { PagedList } from '../ui/PagedList.js';
import { describeOccupation } from './cardText.js';
import { ContactSheet } from './ContactSheet.js';

const BADGES_BY_CONTACT_STATE = {
  received: <Badge label="Asked you" />,
  sent: <Badge tone="neutral" label="Sent" />,
};

/** A PagedList of cards. Pressing one opens its sheet, which closes when the card leaves the list. */
export function CardList({ query, ...listProps }) {
  const [selectedUserId, setSelectedUserId] = useState(null);
  const selectedCard = query.data?.items.find(({ userId }) => userId === selectedUserId);
  if (selectedUserId && !selectedCard) setSelectedUserId(null);

  function renderCard({ item: card }) {
    return (
      <ListRow
        leading={<AvatarPortrait avatar={card.avatar} size={sizes.portrait} />}
        title={card.displayName}
        subtitle={describeOccupation(card) || card.details?.email}
        accessory={BADGES_BY_CONTACT_STATE[card.contactState]}
        onPress={() => setSelectedUserId(card.userId)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderCard}
        keyExtractor={(card) => card.userId}
        skeleton={<ListSkeleton leadingSize={sizes.portrait} />}
        {...listProps}
      />
      <ContactSheet card={selectedCard} onClose={() => setSelectedUserId(null)} />
    </>
  );
}
