import { ClientLocationsSection } from '../components/explore/ClientLocationsSection.js';
import { ExploreHeader } from '../components/explore/ExploreHeader.js';
import { LiveSessionsSection } from '../components/explore/LiveSessionsSection.js';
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
      <LiveSessionsSection />
      <ClientLocationsSection />
    </TabScreen>
  );
}
