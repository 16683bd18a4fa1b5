import { useRoute } from '@react-navigation/native';
import { useEditorSources } from '../components/editor/draft/useEditorSources.js';
import { Editor } from '../components/editor/Editor.js';
import { CardSkeleton } from '../components/ui/CardSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function WorldEditorScreen() {
  const { locationId } = useRoute().params;
  const query = useEditorSources(locationId);
  if (query.data) return <Editor key={locationId} sources={query.data} />;
  return (
    <StackScreen title="World editor">
      <QueryState
        query={query}
        skeleton={<CardSkeleton cardCount={3} columnCount={1} />}
        errorTitle="This world didn't load"
        offlineTitle="Open this world once with a connection"
      />
    </StackScreen>
  );
}
