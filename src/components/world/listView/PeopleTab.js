import { ExtensionPoint } from '../ExtensionPoint.js';
import { ParticipantList } from '../people/ParticipantList.js';
import { useSampledValue } from './useSampledValue.js';
import { describeVoiceRanges } from './voiceRange.js';

export function PeopleTab() {
  const notesByIndex = useSampledValue(describeVoiceRanges);
  return (
    <ParticipantList notesByIndex={notesByIndex}>
      <ExtensionPoint name="listHeaders" />
    </ParticipantList>
  );
}
