import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from '../../../global/services.js';
import { useWorldExtensions } from '../ExtensionPoint.js';
import { useWorld, useWorldSelector } from '../worldContext.js';
import { subscribeToActivity } from './subscribeToActivity.js';
import { formatAnnouncement } from './summarizeActivities.js';

const NO_SUMMARIES = [];
const ActivityContext = createContext(NO_SUMMARIES);

const selectSessionId = (state) => state.session?.id;

/** Returns the summaries of the session's latest batch of activities. */
export function useLatestActivity() {
  return useContext(ActivityContext);
}

/** Collects what the `activitySources` report, and announces it to the screen reader. */
export function ActivityProvider({ children }) {
  const world = useWorld();
  const { screenReader } = useServices();
  const sources = useWorldExtensions('activitySources');
  const sessionId = useWorldSelector(selectSessionId);
  const [summaries, setSummaries] = useState(NO_SUMMARIES);

  useEffect(() => {
    const unsubscribe = subscribeToActivity(world, sources, (nextSummaries) => {
      setSummaries(nextSummaries);
      screenReader.queueAnnouncement(formatAnnouncement(nextSummaries));
    });
    return () => {
      unsubscribe();
      setSummaries(NO_SUMMARIES);
    };
  }, [world, sources, screenReader, sessionId]);

  return <ActivityContext value={summaries}>{children}</ActivityContext>;
}
