import { updatePreferences, usePreference } from '../../../data/preferences.js';
import { Button } from '../../ui/Button.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';

const INSTRUCTIONS = [
  { icon: 'walk', title: 'Move', subtitle: 'Hold the joystick, or tap the floor or a seat.' },
  {
    icon: 'gesture-swipe-horizontal',
    title: 'Look',
    subtitle: 'Drag to look around, and pinch to zoom.',
  },
  {
    icon: 'microphone-outline',
    title: 'Talk',
    subtitle: "You're muted until you tap the microphone. Then people near you hear you.",
  },
];

function closeGuide() {
  updatePreferences({ hasSeenControlsGuide: true });
}

/** Explains the controls on this phone's first visit to a 3D session. */
export function ControlsGuide() {
  const hasSeenGuide = usePreference('hasSeenControlsGuide');
  return (
    <Sheet
      visible={!hasSeenGuide}
      title="Getting around"
      dimmed={false}
      footer={<Button label="Got it" onPress={closeGuide} />}
      onClose={closeGuide}
    >
      <ListGroup>
        {INSTRUCTIONS.map((instruction) => (
          <ListRow key={instruction.title} accessible {...instruction} />
        ))}
      </ListGroup>
      <Text variant="caption">To take part without 3D, choose List view in the menu.</Text>
    </Sheet>
  );
}
