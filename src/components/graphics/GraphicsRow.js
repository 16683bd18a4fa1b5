import { useState } from 'react';
import { updatePreferences, usePreference } from '../../data/preferences.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { RadioRow } from '../ui/RadioRow.js';
import { Sheet } from '../ui/Sheet.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { QUALITY_LEVELS } from './qualityLevels.js';
import { useListViewPreference } from './useListViewPreference.js';

const GRAPHICS_OPTIONS = {
  automatic: {
    icon: 'auto-fix',
    title: 'Automatic',
    subtitle: 'Starts high, and steps down if this phone slows',
  },
  high: { icon: 'speedometer', title: 'High', subtitle: 'Everyone in view, with reflections' },
  low: {
    icon: 'speedometer-slow',
    title: 'Low',
    subtitle: `The nearest ${QUALITY_LEVELS.low.maxAvatarCount} people, without reflections`,
  },
};

/** Profile's Graphics row and its sheet. A change applies at once. */
export function GraphicsRow() {
  const graphics = usePreference('graphics');
  const prefersListView = Boolean(useListViewPreference());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="speedometer"
        title="Graphics"
        value={prefersListView ? 'List view' : GRAPHICS_OPTIONS[graphics].title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} title="Graphics" onClose={() => setIsSheetOpen(false)}>
        <ListGroup role="radiogroup" aria-label="Quality">
          {Object.entries(GRAPHICS_OPTIONS).map(([value, rowProps]) => (
            <RadioRow
              key={value}
              selected={value === graphics}
              onPress={() => updatePreferences({ graphics: value })}
              {...rowProps}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <SwitchRow
            icon="format-list-bulleted"
            title="Open sessions in list view"
            subtitle="No 3D. Suits screen readers, and saves battery and data."
            value={prefersListView}
            onChange={(value) => updatePreferences({ prefersListView: value })}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
