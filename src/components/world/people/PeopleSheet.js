import { Sheet } from '../../ui/Sheet.js';
import { PEOPLE_SHEET_HEIGHT, ParticipantList } from './ParticipantList.js';

export function PeopleSheet(sheetProps) {
  return (
    <Sheet
      title="Who's here"
      accessibilityLabel="People"
      scroll={false}
      height={PEOPLE_SHEET_HEIGHT}
      {...sheetProps}
    >
      <ParticipantList />
    </Sheet>
  );
}
