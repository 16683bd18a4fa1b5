import { useNavigation, useRoute } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useContentItem } from '../components/content/api.js';
import { ContentItemState } from '../components/content/ContentItemState.js';
import { ContentViewer } from '../components/content/viewers/ContentViewer.js';
import { FullScreenFrame } from '../components/content/viewers/FullScreenFrame.js';
import { ReportContentButton } from '../components/reports/ReportContentButton.js';
import { Card } from '../components/ui/Card.js';
import { colors, sizes } from '../global/theme.js';

/** Shows any item full screen. Route parameters: `contentId`, and `pageIndex` for slides. */
export function ContentViewerScreen() {
  const navigation = useNavigation();
  const { contentId, pageIndex = 0 } = useRoute().params;
  const { item, query } = useContentItem(contentId);

  return (
    <FullScreenFrame
      title={item?.title}
      action={item && <ReportContentButton item={item} />}
      onClose={navigation.goBack}
    >
      {item && (
        <ContentViewer
          item={item}
          pageIndex={pageIndex}
          onPageChange={(nextPageIndex) => navigation.setParams({ pageIndex: nextPageIndex })}
        />
      )}
      {query.isPending && (
        <ActivityIndicator aria-label="Loading" color={colors.white} style={styles.centered} />
      )}
      {!item && !query.isPending && (
        <Card style={styles.centered}>
          <ContentItemState query={query} />
        </Card>
      )}
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto', marginHorizontal: sizes.screenPadding },
});
