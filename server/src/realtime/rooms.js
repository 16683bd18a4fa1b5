/** The Socket.IO room that holds every socket that is in a session. */
export const PARTICIPANTS_ROOM = 'participants';

/** The Socket.IO room that holds every socket of a user. */
export function getUserRoom(userId) {
  return `user:${userId}`;
}

/** Returns the user's sockets on this node. */
export function findUserSockets(io, userId) {
  const socketIds = io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? [];
  return [...socketIds].map((socketId) => io.sockets.sockets.get(socketId));
}
