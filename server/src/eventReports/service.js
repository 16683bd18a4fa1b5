import { rankQuestions } from '#protocol/facilitation.js';
import { countPeakOverlap } from '../attendance/intervals.js';
import { buildTimeline, listAttendees } from '../attendance/service.js';
import { getHostedEvent } from '../events/access.js';
import { findPolls } from '../polls/queries.js';
import { listQuestions } from '../questions/service.js';
import { formatAttendanceCsv } from './attendanceCsv.js';

function formatAttendee({ id, displayName, avatar, email, isHost, minuteCount }) {
  return { id, displayName, avatar, email, isHost, minuteCount };
}

export async function getEventReport(context, host, eventId) {
  const event = await getHostedEvent(context, host, eventId);
  const { sessionId } = event;
  const attendees = await listAttendees(context, event);
  const intervals = attendees.flatMap((attendee) => attendee.intervals);
  return {
    title: event.title,
    peakAttendeeCount: countPeakOverlap(intervals),
    timeline: buildTimeline(intervals),
    attendees: attendees.map(formatAttendee),
    polls: await findPolls(context.database, { sessionId, viewerId: null }),
    questions: rankQuestions(await listQuestions(context, { sessionId, viewerId: host.id })),
  };
}

export async function getAttendanceCsv(context, host, eventId) {
  const event = await getHostedEvent(context, host, eventId);
  return formatAttendanceCsv(await listAttendees(context, event), event.timeZone);
}
