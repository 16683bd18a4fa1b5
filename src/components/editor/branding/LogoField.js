import { ActivityIndicator } from 'react-native';
import { colors } from '../../../global/theme.js';
import { useContentItem } from '../../content/api.js';
import { ContentPickerSheet } from '../../content/ContentPickerSheet.js';
import { ActionSheet } from '../../ui/ActionSheet.js';
import { FieldError } from '../../ui/FieldError.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Section } from '../../ui/Section.js';
import { Thumbnail } from '../../ui/Thumbnail.js';
import { useSheetState } from '../sheets/useSheetState.js';
import { useLogoUpload } from './useLogoUpload.js';

/** Chooses or uploads the image content item that is the logo. */
export function LogoField({ contentId, onChange }) {
  const { item, query } = useContentItem(contentId);
  const upload = useLogoUpload(onChange);
  const sourceSheet = useSheetState();
  const pickerSheet = useSheetState();
  const isBusy = upload.isUploading || query.data?.state === 'processing';

  const actions = [
    { icon: 'image-multiple-outline', label: 'Photo library', onPress: upload.uploadFromPhotos },
    { icon: 'folder-outline', label: 'Files', onPress: upload.uploadFromFiles },
    { icon: 'cube-outline', label: 'Content in Rotunda', onPress: pickerSheet.open },
    contentId && {
      icon: 'trash-can-outline',
      label: 'Remove logo',
      destructive: true,
      onPress: () => onChange(null),
    },
  ];

  function selectImage({ id }) {
    pickerSheet.close();
    onChange(id);
  }

  return (
    <Section title="Logo">
      <ListGroup>
        <ListRow
          leading={<Thumbnail imageUrl={item?.thumbnailUrl} icon="image-plus" />}
          title={contentId ? 'Change logo' : 'Add a logo'}
          subtitle={isBusy ? 'Getting it ready…' : 'A transparent PNG looks best'}
          accessory={isBusy && <ActivityIndicator color={colors.action} />}
          disabled={upload.isUploading}
          onPress={sourceSheet.open}
        />
      </ListGroup>
      <FieldError
        message={upload.errorMessage ?? query.data?.failureReason ?? query.error?.message}
      />
      <ActionSheet title="Choose a logo" actions={actions} {...sourceSheet.props} />
      <ContentPickerSheet
        title="Choose an image"
        types={['image']}
        onSelect={selectImage}
        {...pickerSheet.props}
      />
    </Section>
  );
}
