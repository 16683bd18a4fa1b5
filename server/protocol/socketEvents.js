/** Core events that the app sends. Each feature's protocol module lists its own. */
export const CLIENT_EVENTS = {
  sessionJoin: 'session:join',
  sessionLeave: 'session:leave',
  position: 'position',
  seatSet: 'seat:set',
  chatSend: 'chat:send',
};

/** Core events that the server sends. */
export const SERVER_EVENTS = {
  participants: 'participants',
  positions: 'positions',
  teleport: 'teleport',
  chatMessage: 'chat:message',
  sessionSettings: 'session:settings',
  sessionSnapshot: 'session:snapshot',
  sessionClosed: 'session:closed',
  resourcesChanged: 'resources:changed',
};
