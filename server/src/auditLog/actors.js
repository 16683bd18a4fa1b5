/** The actors of an audit entry that are not users. */
export const COMMAND_LINE_ACTOR = { id: null, kind: 'commandLine' };
export const SERVER_ACTOR = { id: null, kind: 'server' };
