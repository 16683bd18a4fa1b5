import { useCurrentUser } from '../../../data/currentUser.js';
import { sizes } from '../../../global/theme.js';
import { OutfitThumbnail } from '../../avatarSetup/OutfitThumbnail.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { RadioRow } from '../../ui/RadioRow.js';
import { Sheet } from '../../ui/Sheet.js';
import { REGION_OUTFIT_LABELS } from '../itemText.js';

export function OutfitSheet({ value, onChange, ...sheetProps }) {
  const { avatar } = useCurrentUser();

  function selectOutfit(outfitId) {
    sheetProps.onClose();
    onChange(outfitId);
  }

  return (
    <Sheet
      title="Outfit in this zone"
      subtitle="People get their own clothes back when they step out."
      {...sheetProps}
    >
      <ListGroup role="radiogroup" aria-label="Outfit">
        {Object.entries(REGION_OUTFIT_LABELS).map(([outfitId, label]) => (
          <RadioRow
            key={outfitId}
            leading={<OutfitThumbnail avatar={{ ...avatar, outfitId }} size={sizes.iconTile} />}
            title={label}
            selected={outfitId === value}
            onPress={() => selectOutfit(outfitId)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
