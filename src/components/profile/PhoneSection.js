import { GraphicsRow } from '../graphics/GraphicsRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { MicrophonePermissionRow } from '../voice/MicrophonePermissionRow.js';

export function PhoneSection() {
  return (
    <Section title="This phone">
      <ListGroup>
        <MicrophonePermissionRow />
        <GraphicsRow />
      </ListGroup>
    </Section>
  );
}
