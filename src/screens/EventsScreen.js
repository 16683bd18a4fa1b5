import { useState } from 'react';
import { EventList } from '../components/events/EventList.js';
import { NewEventButton } from '../components/events/NewEventButton.js';
import { SegmentedControl } from '../components/ui/SegmentedControl.js';
import { TabScreen } from '../components/ui/TabScreen.js';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'going', label: 'Going' },
  { value: 'hosting', label: 'Hosting' },
];

export function EventsScreen() {
  const [filter, setFilter] = useState('all');
  return (
    <TabScreen
      title="Events"
      subtitle="Times are in your time zone"
      action={<NewEventButton />}
      toolbar={
        <SegmentedControl
          label="Events to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
      scroll={false}
    >
      <EventList key={filter} filter={filter} />
    </TabScreen>
  );
}
