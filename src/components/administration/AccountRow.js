import { getAccountName } from '../../global/formatters.js';
import { sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { IconTile } from '../ui/IconTile.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';

/** A ListRow with a user's portrait, name and address. */
export function AccountRow({ account, children, ...rowProps }) {
  const leading = account.avatar ? (
    <AvatarPortrait avatar={account.avatar} size={sizes.portrait} />
  ) : (
    <IconTile icon="account-outline" tone="neutral" />
  );
  return (
    <ListRow leading={leading} title={getAccountName(account)} {...rowProps}>
      <Text variant="metadata" numberOfLines={1} ellipsizeMode="middle">
        {account.displayName ? account.email : 'No avatar yet'}
      </Text>
      {children}
    </ListRow>
  );
}
