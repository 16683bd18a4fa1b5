import { EmptyState } from '../components/ui/EmptyState.js';
import { TabScreen } from '../components/ui/TabScreen.js';

export function CreateScreen() {
  return (
    <TabScreen title="Create" subtitle="Your content, worlds and recordings">
      <EmptyState
        icon="cube-outline"
        title="Nothing here yet"
        message="Your models, images and videos will appear here."
      />
    </TabScreen>
  );
}
