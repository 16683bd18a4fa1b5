import { format } from 'date-fns/format';
import { useCurrentUser } from '../../../data/currentUser.js';
import { SCOPES } from '../../content/contentLabels.js';
import { Badge } from '../../ui/Badge.js';
import { CoverCard } from '../../ui/CoverCard.js';
import { IconButton } from '../../ui/IconButton.js';
import { useHasUnsentChanges } from './useHasUnsentChanges.js';

function getStatusBadge({ publishedVersion, hasUnpublishedChanges }, hasUnsentChanges) {
  if (hasUnsentChanges) {
    return { label: 'Changes on this phone only', tone: 'warning', icon: 'cellphone' };
  }
  if (publishedVersion === null) return { label: 'Draft', tone: 'world', icon: 'pencil-outline' };
  if (hasUnpublishedChanges) {
    return { label: 'Unpublished changes', tone: 'warning', icon: 'pencil-outline' };
  }
  return { label: 'Published', tone: 'success', icon: 'check' };
}

function describeDraft(draft, user) {
  return [
    draft.publishedVersion !== null && SCOPES[draft.scope].label,
    draft.ownerId !== user.id && `By ${draft.ownerName}`,
    `Edited ${format(draft.updatedAt, 'd MMM')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function DraftCard({ draft, onPress, onOpenMenu }) {
  const user = useCurrentUser();
  const hasUnsentChanges = useHasUnsentChanges(draft.id);
  return (
    <CoverCard
      large
      imageUrl={draft.coverUrl}
      title={draft.name}
      subtitle={describeDraft(draft, user)}
      accessibilityLabel={`Edit ${draft.name}`}
      badge={<Badge pill {...getStatusBadge(draft, hasUnsentChanges)} />}
      action={
        <IconButton
          variant="light"
          icon="dots-horizontal"
          label={`More for ${draft.name}`}
          onPress={onOpenMenu}
        />
      }
      onPress={onPress}
    />
  );
}
