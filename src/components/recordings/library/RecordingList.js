import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../../data/currentUser.js';
import { spacing } from '../../../global/theme.js';
import { SCOPES } from '../../content/contentLabels.js';
import { Badge } from '../../ui/Badge.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { PagedList } from '../../ui/PagedList.js';
import { Text } from '../../ui/Text.js';
import { Thumbnail } from '../../ui/Thumbnail.js';
import { useRecordingList } from '../api.js';
import { RECORDING_STATES, formatRecordingSummary } from './recordingLabels.js';
import { RetryButton } from './RetryButton.js';

/** `sources` is the argument of `useRecordingList`. */
export function RecordingList({ sources, empty }) {
  return (
    <PagedList
      query={useRecordingList(sources)}
      renderItem={({ item }) => <RecordingRow recording={item} />}
      errorTitle="Recordings didn't load"
      offlineTitle="Recordings need a connection"
      empty={empty}
    />
  );
}

function RecordingRow({ recording }) {
  const navigation = useNavigation();
  const isOwn = useCurrentUser().id === recording.hostId;
  const params = { recordingId: recording.id };
  const actionsByState = {
    ready: (
      <IconButton
        variant="tint"
        icon="play"
        label={`Play ${recording.title}`}
        onPress={() => navigation.navigate('Playback', params)}
      />
    ),
    failed: <RetryButton pill variant="tint" recording={recording} />,
  };

  return (
    <ListRow
      leading={<Thumbnail imageUrl={recording.coverUrl} icon="record-circle-outline" />}
      title={recording.title}
      subtitle={formatRecordingSummary(recording)}
      trailing={actionsByState[recording.state]}
      onPress={() => navigation.navigate('Recording', params)}
    >
      {isOwn ? (
        <View style={styles.badges}>
          <Badge {...RECORDING_STATES[recording.state]} />
          {recording.state === 'ready' && <Badge tone="neutral" {...SCOPES[recording.scope]} />}
        </View>
      ) : (
        <Text variant="metadata" numberOfLines={1}>
          Hosted by {recording.hostName}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, marginTop: spacing.tiny },
});
