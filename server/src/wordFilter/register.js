import { filterObscenities } from './filterObscenities.js';

/** Filters the chat of the sessions that have no host to moderate them. */
export function registerWordFilter({ hooks }) {
  hooks.add('chatMessageSending', ({ liveSession, text }) =>
    liveSession.session.kind === 'hostless' ? { text: filterObscenities(text) } : {},
  );
}
