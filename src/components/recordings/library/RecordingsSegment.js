import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../ui/EmptyState.js';
import { RecordingList } from './RecordingList.js';

export function RecordingsSegment() {
  const navigation = useNavigation();
  const empty = (
    <EmptyState
      icon="record-circle-outline"
      title="No recordings yet"
      message="Choose Record in the menu of a session that you host. People can walk around inside it later."
      actionLabel="Start a session"
      onAction={() => navigation.navigate('StartSession')}
    />
  );
  return <RecordingList sources={['mine']} empty={empty} />;
}
