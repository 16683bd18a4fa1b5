import { EmptyState } from '../components/ui/EmptyState.js';
import { TabScreen } from '../components/ui/TabScreen.js';

export function EventsScreen() {
  return (
    <TabScreen title="Events" subtitle="Times are in your time zone">
      <EmptyState
        icon="calendar-month-outline"
        title="No events scheduled"
        message="Meetups, training days and concerts will appear here."
      />
    </TabScreen>
  );
}
