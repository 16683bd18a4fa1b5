import { createSessionConnection } from './connection/sessionConnection.js';
import { createWorld } from './simulation/world.js';

/** The world of the session that the user is in. A user is in one session at a time. */
export const liveWorld = createWorld();

export const liveConnection = createSessionConnection(liveWorld);
