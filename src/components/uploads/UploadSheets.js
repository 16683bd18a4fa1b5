import { MAX_UPLOAD_BYTES } from '@rotunda/protocol/content.js';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../global/theme.js';
import { ContentFormSheet } from '../content/ContentFormSheet.js';
import { formatSize } from '../content/contentLabels.js';
import { Banner } from '../ui/Banner.js';
import { FieldError } from '../ui/FieldError.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Sheet } from '../ui/Sheet.js';

function describeFile({ name, sizeBytes }) {
  return [name, formatSize(sizeBytes)].filter(Boolean).join(' · ');
}

/** Shows the current step of a `useUploadFlow` flow. */
export function UploadSheets({ flow }) {
  const { step } = flow;
  return (
    <>
      <Sheet
        visible={step.name === 'source'}
        onClose={flow.closeFlow}
        title="Upload content"
        subtitle={`Up to ${formatSize(MAX_UPLOAD_BYTES)} a file. Location details are removed.`}
      >
        <ListGroup>
          <ListRow
            icon="image-multiple-outline"
            title="Photo library"
            subtitle="A photo or video on this phone"
            disabled={step.isPicking}
            onPress={flow.pickFromPhotoLibrary}
          />
          <ListRow
            icon="folder-outline"
            title="Files"
            subtitle="A 3D model (GLB, glTF), PDF slides, an image or a video"
            disabled={step.isPicking}
            onPress={flow.pickDocument}
          />
        </ListGroup>
        {step.isPicking && (
          <ActivityIndicator aria-label="Opening the file" color={colors.action} />
        )}
        <FieldError message={step.error} />
        {step.isPhotoAccessDenied && (
          <Banner
            icon="image-off-outline"
            message="Photo access is off."
            actionLabel="Open settings"
            onAction={flow.openSettings}
          />
        )}
      </Sheet>
      <ContentFormSheet
        visible={step.name === 'details'}
        onClose={flow.closeFlow}
        title="New content"
        subtitle={step.pickedFile && describeFile(step.pickedFile)}
        submitLabel="Start upload"
        form={flow.form}
      />
    </>
  );
}
