import { ExploreHeader } from '../components/explore/ExploreHeader.js';
import { PlazasSection } from '../components/explore/PlazasSection.js';
import { TabScreen } from '../components/ui/TabScreen.js';
import { retryConnection } from '../data/liveUpdates.js';

export function ExploreScreen() {
  return (
    <TabScreen
      header={<ExploreHeader />}
      onRefresh={retryConnection}
      offlineMessage="You're offline. Showing saved places."
    >
      <PlazasSection />
    </TabScreen>
  );
}
