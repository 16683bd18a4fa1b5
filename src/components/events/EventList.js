import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import { EmptyState } from '../ui/EmptyState.js';
import { PagedList } from '../ui/PagedList.js';
import { Section } from '../ui/Section.js';
import { SectionLabel } from '../ui/SectionLabel.js';
import { useEventsQuery } from './api.js';
import { EventRow } from './EventRow.js';
import { LiveEventCard } from './LiveEventCard.js';

const EMPTY_TEXTS_BY_FILTER = {
  all: {
    title: 'No events scheduled',
    message: 'Meetups, training days and concerts will appear here.',
  },
  going: { title: 'No RSVPs yet', message: 'RSVP to an event under All, and it will appear here.' },
  hosting: { title: "You're not hosting anything", message: 'Tap New event to schedule one.' },
};
const ONLY_LIVE_EVENTS_TEXTS = { title: 'Nothing else is coming up' };

/** The live events as cards, above the upcoming ones as rows. */
export function EventList({ filter }) {
  const navigation = useNavigation();
  const query = useEventsQuery(filter);
  // After a failed refetch, the cached list can be days old.
  const events = (query.data?.items ?? []).filter(({ endsAt }) => !query.error || isFuture(endsAt));
  const liveEvents = events.filter(({ state }) => state === 'live');
  const upcomingEvents = events.filter(({ state }) => state === 'upcoming');
  const hasLiveEvents = liveEvents.length > 0;

  const header = (
    <>
      {hasLiveEvents && (
        <Section title="Live now">
          {liveEvents.map((event) => (
            <LiveEventCard key={event.id} event={event} />
          ))}
        </Section>
      )}
      <SectionLabel
        actionLabel={filter !== 'all' && 'Past events'}
        onAction={() => navigation.navigate('PastEvents')}
      >
        Upcoming
      </SectionLabel>
    </>
  );

  return (
    <PagedList
      query={{ ...query, data: query.data && { items: upcomingEvents } }}
      header={header}
      renderItem={({ item }) => <EventRow event={item} />}
      errorTitle="The events didn't load"
      empty={
        <EmptyState
          icon="calendar-month-outline"
          {...(hasLiveEvents ? ONLY_LIVE_EVENTS_TEXTS : EMPTY_TEXTS_BY_FILTER[filter])}
        />
      }
    />
  );
}
