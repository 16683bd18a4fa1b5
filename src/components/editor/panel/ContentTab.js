import { sizes } from '../../../global/theme.js';
import { useContentList } from '../../content/api.js';
import { ContentPickerSheet } from '../../content/ContentPickerSheet.js';
import { CardSkeleton } from '../../ui/CardSkeleton.js';
import { Grid } from '../../ui/Grid.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { QueryState } from '../../ui/QueryState.js';
import { Text } from '../../ui/Text.js';
import { UploadRow } from '../../uploads/UploadRow.js';
import { UploadSheets } from '../../uploads/UploadSheets.js';
import { usePendingUploads } from '../../uploads/usePendingUploads.js';
import { useUploadFlow } from '../../uploads/useUploadFlow.js';
import { useItemActions } from '../draft/useItemActions.js';
import { useSheetState } from '../sheets/useSheetState.js';
import { PALETTE_COLUMN_COUNT, PaletteTile } from './PaletteTile.js';
import { PanelBody } from './PanelBody.js';

const PICTURE_ELEVATION = 0.75;

/** The user's newest items. The picker has the rest, and what others have shared. */
export function ContentTab() {
  const query = useContentList({ source: 'mine' });
  const uploads = usePendingUploads();
  const uploadFlow = useUploadFlow();
  const pickerSheet = useSheetState();
  const { placeItem } = useItemActions();

  function placeContent({ id, type }) {
    placeItem({
      kind: 'content',
      contentId: id,
      scale: 1,
      elevation: type === 'model' ? 0 : PICTURE_ELEVATION,
    });
  }

  return (
    <PanelBody>
      {uploads.length > 0 && (
        <ListGroup>
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} onReplace={uploadFlow.openFlow} />
          ))}
        </ListGroup>
      )}
      <QueryState
        query={query}
        skeleton={
          <CardSkeleton columnCount={PALETTE_COLUMN_COUNT} cardHeight={sizes.portraitLarge} />
        }
        errorTitle="The library didn't load"
        offlineTitle="The library needs a connection"
      >
        {({ items }) => (
          <>
            <Grid columnCount={PALETTE_COLUMN_COUNT}>
              <PaletteTile
                icon="upload"
                label="Upload"
                accessibilityLabel="Upload"
                onPress={() => uploadFlow.openFlow()}
              />
              <PaletteTile
                icon="magnify"
                label="Browse all"
                accessibilityLabel="Browse all"
                onPress={pickerSheet.open}
              />
              {items.map((item) => (
                <PaletteTile
                  key={item.id}
                  label={item.title}
                  imageUrl={item.thumbnailUrl}
                  contentFit="cover"
                  onPress={() => placeContent(item)}
                />
              ))}
            </Grid>
            {items.length === 0 && (
              <Text variant="caption">
                Upload a 3D model, an image, a video or slides, then tap it to place it.
              </Text>
            )}
          </>
        )}
      </QueryState>
      <UploadSheets flow={uploadFlow} />
      <ContentPickerSheet title="Add content" onSelect={placeContent} {...pickerSheet.props} />
    </PanelBody>
  );
}
