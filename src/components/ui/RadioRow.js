import { colors, sizes } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** A ListRow for one option of a single choice. */
export function RadioRow({ selected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      chevron={false}
      accessory={
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          size={sizes.iconLarge}
          color={selected ? colors.action : colors.muted}
        />
      }
      {...rowProps}
    />
  );
}
