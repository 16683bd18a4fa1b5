import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../global/theme.js';
import { CONTENT_TYPES, formatTransfer } from '../content/contentLabels.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { useConfirm } from '../ui/useConfirm.js';

const DRAFT_REASONS = {
  cancelled: 'cancelled',
  interrupted: 'interrupted',
  disconnected: 'connection was lost',
};

function RemoveButton({ upload }) {
  const confirm = useConfirm();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove “${upload.title}”?`,
      message: "It won't be added to your library. Your original file stays where it is.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) upload.remove();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={`Remove ${upload.title}`}
      onPress={confirmRemoval}
    />
  );
}

function TransferRow({ upload: { title, type, sentBytes, sizeBytes, cancel } }) {
  return (
    <ListRow
      icon={CONTENT_TYPES[type].icon}
      title={title}
      trailing={<IconButton icon="close" label={`Cancel uploading ${title}`} onPress={cancel} />}
    >
      <ProgressBar
        label={`Uploading ${title}`}
        progress={sentBytes / Math.max(1, sizeBytes)}
        style={styles.progress}
      />
      <Text variant="metadata">{formatTransfer(sentBytes, sizeBytes)}</Text>
    </ListRow>
  );
}

function ProcessingRow({ upload }) {
  return (
    <ListRow
      icon={CONTENT_TYPES[upload.type].icon}
      title={upload.title}
      subtitle="Uploaded · getting it ready"
      accessory={<ActivityIndicator aria-hidden color={colors.action} />}
      trailing={<RemoveButton upload={upload} />}
    />
  );
}

function InvalidFileRow({ upload, onReplace }) {
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="error"
      title={upload.title}
      subtitle={upload.failureReason}
      trailing={<RemoveButton upload={upload} />}
    >
      <Button
        pill
        variant="tint"
        label="Choose another file"
        accessibilityLabel={`Choose another file for ${upload.title}`}
        onPress={() => onReplace(upload)}
        style={styles.replaceButton}
      />
    </ListRow>
  );
}

function DraftRow({ upload }) {
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={upload.title}
      subtitle={`Draft · ${upload.failureReason ?? DRAFT_REASONS[upload.status]}`}
      trailing={
        <View style={styles.actions}>
          <Button
            pill
            variant="tint"
            label="Retry"
            accessibilityLabel={`Retry ${upload.title}`}
            onPress={upload.retry}
          />
          <RemoveButton upload={upload} />
        </View>
      }
    />
  );
}

const ROWS_BY_STATUS = {
  uploading: TransferRow,
  processing: ProcessingRow,
  invalidFile: InvalidFileRow,
};

/** One entry of `usePendingUploads`. */
export function UploadRow({ upload, onReplace }) {
  const Row = ROWS_BY_STATUS[upload.status] ?? DraftRow;
  return <Row upload={upload} onReplace={onReplace} />;
}

const styles = StyleSheet.create({
  progress: { marginVertical: spacing.tiny },
  actions: { flexDirection: 'row', alignItems: 'center' },
  replaceButton: { alignSelf: 'flex-start', marginTop: spacing.tiny },
});
