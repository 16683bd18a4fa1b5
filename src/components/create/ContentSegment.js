import { useNavigation } from '@react-navigation/native';
import { useContentList, useStorageUsage } from '../content/api.js';
import { ContentGrid } from '../content/ContentGrid.js';
import { formatSize } from '../content/contentLabels.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { SectionLabel } from '../ui/SectionLabel.js';
import { UploadRow } from '../uploads/UploadRow.js';
import { UploadSheets } from '../uploads/UploadSheets.js';
import { usePendingUploads } from '../uploads/usePendingUploads.js';
import { useUploadFlow } from '../uploads/useUploadFlow.js';

function UploadsSection({ onReplace }) {
  const uploads = usePendingUploads();
  if (uploads.length === 0) return null;
  return (
    <Section title="Uploads">
      <ListGroup>
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} onReplace={onReplace} />
        ))}
      </ListGroup>
    </Section>
  );
}

function formatLibraryTitle(usage) {
  return usage?.usedBytes
    ? `Library · ${formatSize(usage.usedBytes)} of ${formatSize(usage.quotaBytes)}`
    : 'Library';
}

export function ContentSegment() {
  const navigation = useNavigation();
  const query = useContentList({ source: 'mine' });
  const usage = useStorageUsage().data;
  const flow = useUploadFlow();

  const header = (
    <>
      <UploadsSection onReplace={flow.openFlow} />
      <SectionLabel
        actionLabel="Browse shared"
        onAction={() => navigation.navigate('BrowseContent')}
      >
        {formatLibraryTitle(usage)}
      </SectionLabel>
    </>
  );
  const empty = (
    <EmptyState
      icon="cube-outline"
      title="Your library is empty"
      message="Add 3D models, images, videos and slides, then show them in your sessions."
      actionLabel="Choose a file"
      onAction={flow.openFlow}
    />
  );

  return (
    <>
      <ContentGrid
        query={query}
        header={header}
        empty={empty}
        onSelect={(item) => navigation.navigate('ContentItem', { contentId: item.id })}
      />
      <UploadSheets flow={flow} />
    </>
  );
}
