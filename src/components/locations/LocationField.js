import { useState } from 'react';
import { Button } from '../ui/Button.js';
import { CoverCard } from '../ui/CoverCard.js';
import { FieldError } from '../ui/FieldError.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { LocationPickerSheet } from './LocationPickerSheet.js';

/**
 * A form field that shows the cover of `value` and opens the location picker.
 *
 * @param {{ value: { id: string, name: string, coverUrl: string } | null }} props
 */
export function LocationField({ label = 'Location', value, onChange, error }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  function selectLocation(location) {
    setIsPickerOpen(false);
    onChange(location);
  }

  return (
    <Section title={label}>
      {value ? (
        <CoverCard
          imageUrl={value.coverUrl}
          title={value.name}
          accessibilityLabel={`${label}: ${value.name}`}
          onPress={openPicker}
          action={
            <Button
              pill
              variant="onBrand"
              label="Change"
              accessibilityLabel="Change location"
              onPress={openPicker}
            />
          }
        />
      ) : (
        <ListGroup>
          <ListRow icon="map-marker-outline" title="Choose a place" onPress={openPicker} />
        </ListGroup>
      )}
      <FieldError message={error} />
      <LocationPickerSheet
        visible={isPickerOpen}
        selectedId={value?.id ?? null}
        onSelect={selectLocation}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
