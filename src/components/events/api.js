import { apiClient } from '../../data/apiClient.js';
import { queryClient } from '../../data/queryClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['Event']} Event */

export const EVENTS_RESOURCE = 'events';
export const REMINDERS_RESOURCE = 'eventReminders';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

function getEventQueryKey(eventId, inviteToken = null) {
  return [EVENTS_RESOURCE, eventId, { inviteToken }];
}

export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** @param {'all' | 'going' | 'hosting' | 'past'} filter */
export function useEventsQuery(filter) {
  return usePagedQuery({
    queryKey: [EVENTS_RESOURCE, 'list', filter],
    path: '/events',
    params: { filter },
    persist: filter !== 'past',
  });
}

export function useEventQuery(eventId, inviteToken) {
  return useApiQuery({
    queryKey: getEventQueryKey(eventId, inviteToken),
    path: `/events/${encodeURIComponent(eventId)}`,
    params: { inviteToken },
  });
}

/** The user's next events. It stays current whichever screen is open. */
export function useRemindedEventsQuery() {
  return useApiQuery({
    queryKey: [REMINDERS_RESOURCE],
    path: '/events',
    params: { filter: 'mine', limit: MAX_REMINDER_COUNT },
    subscribed: true,
  });
}

/** Cached only while its form is mounted, because the form reads it once. */
export function useNextOccurrenceQuery(eventId) {
  return useApiQuery({
    queryKey: ['nextEventOccurrence', eventId],
    path: `/events/${eventId}/next-occurrence`,
    subscribed: true,
    gcTime: 0,
  });
}

export function useGuestsQuery(eventId) {
  return usePagedQuery({
    queryKey: [EVENTS_RESOURCE, eventId, 'guests'],
    path: `/events/${eventId}/guests`,
  });
}

export function useInviteLinkQuery(eventId) {
  return useApiQuery({
    queryKey: [EVENTS_RESOURCE, eventId, 'inviteLink'],
    path: `/events/${eventId}/invite-link`,
  });
}

/** @returns {Event} */
function cacheEvent({ data: event }) {
  queryClient.setQueryData(getEventQueryKey(event.id), event);
  return event;
}

export async function createEvent(fields) {
  return cacheEvent(await apiClient.post('/events', fields));
}

export async function updateEvent(eventId, fields) {
  return cacheEvent(await apiClient.patch(`/events/${eventId}`, fields));
}

export async function cancelEvent(eventId) {
  await apiClient.delete(`/events/${eventId}`);
}

export async function createRsvp(eventId, inviteToken) {
  await apiClient.post(`/events/${eventId}/rsvp`, { inviteToken, timeZone: getDeviceTimeZone() });
}

export async function cancelRsvp(eventId) {
  await apiClient.delete(`/events/${eventId}/rsvp`);
}

export async function inviteGuests(eventId, emails) {
  const response = await apiClient.post(`/events/${eventId}/invitations`, { emails });
  return response.data;
}

export async function removeGuest(eventId, guestId) {
  await apiClient.delete(`/events/${eventId}/guests/${guestId}`);
}

export async function resetInviteLink(eventId) {
  await apiClient.delete(`/events/${eventId}/invite-link`);
}
