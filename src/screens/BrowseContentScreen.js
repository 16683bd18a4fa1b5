import { useNavigation } from '@react-navigation/native';
import { ContentBrowser } from '../components/content/ContentBrowser.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCurrentUser } from '../data/currentUser.js';

export function BrowseContentScreen() {
  const navigation = useNavigation();
  const { orgId } = useCurrentUser();
  return (
    <StackScreen title="Browse content" subtitle="Ready to use in your sessions" scroll={false}>
      <ContentBrowser
        initialSource={orgId ? 'org' : 'public'}
        onSelect={(item) => navigation.navigate('ContentItem', { contentId: item.id })}
      />
    </StackScreen>
  );
}
