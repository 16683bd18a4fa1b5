import { useRoute } from '@react-navigation/native';
import { canManageContent } from '@rotunda/protocol/content.js';
import { useContentItem } from '../components/content/api.js';
import { ContentActions } from '../components/content/ContentActions.js';
import { ContentDetails } from '../components/content/ContentDetails.js';
import { ContentItemState } from '../components/content/ContentItemState.js';
import { formatContentSummary } from '../components/content/contentLabels.js';
import { ContentPreview } from '../components/content/ContentPreview.js';
import { ReportContentButton } from '../components/reports/ReportContentButton.js';
import { CardSkeleton } from '../components/ui/CardSkeleton.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCloseScreen } from '../components/ui/useCloseScreen.js';
import { useCurrentUser } from '../data/currentUser.js';

const SKELETON_CARD_HEIGHT = 240;

export function ContentItemScreen() {
  const closeScreen = useCloseScreen();
  const user = useCurrentUser();
  const { item, query } = useContentItem(useRoute().params.contentId);

  if (!item) {
    return (
      <StackScreen title="Content">
        <ContentItemState
          query={query}
          skeleton={
            <CardSkeleton cardCount={2} columnCount={1} cardHeight={SKELETON_CARD_HEIGHT} />
          }
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={item.title}
      subtitle={formatContentSummary(item)}
      action={<ReportContentButton item={item} />}
    >
      <ContentPreview key={item.id} item={item} />
      {canManageContent(user, item) && <ContentActions item={item} onDeleted={closeScreen} />}
      <ContentDetails item={item} />
    </StackScreen>
  );
}
