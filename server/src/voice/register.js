import { assertTurnSettings } from './iceServers.js';
import { enforceMicrophoneLock } from './muting.js';
import { hasMicrophoneLock } from './queries.js';
import { createSessionVoice, runVoiceTick, updateRoutes } from './sessionVoice.js';
import { createSfuPool } from './sfuPool.js';
import { stopVoice } from './signalling.js';
import { registerVoiceSocketHandlers } from './socketHandlers.js';

/** The participant fields whose change cannot wait for the next tick. */
const ROUTING_FIELDS = ['muted', 'role', 'tableRegionId'];

async function loadSessionVoice({ database }, liveSession) {
  liveSession.voice = createSessionVoice(await hasMicrophoneLock(database, liveSession.id));

  liveSession.events.on('tick', () => runVoiceTick(liveSession));
  liveSession.events.on('participantUpdated', (_participant, changes) => {
    if ('role' in changes) enforceMicrophoneLock(liveSession);
    if (ROUTING_FIELDS.some((field) => field in changes)) updateRoutes(liveSession);
  });
}

export function registerVoice(context) {
  const { config, hooks } = context;
  assertTurnSettings(config);
  const sfuPool = createSfuPool(context);
  registerVoiceSocketHandlers(context, sfuPool);

  hooks.add('liveSessionLoaded', ({ liveSession }) => loadSessionVoice(context, liveSession));
  hooks.add('sessionSnapshot', ({ liveSession: { voice } }) => ({
    // A getter, because a tick can change the value while a later snapshot handler is awaited.
    get speakingIndexes() {
      return voice.speakingIndexes;
    },
    areMicrophonesLocked: voice.areMicrophonesLocked,
  }));
  hooks.add('participantLeft', ({ participant }) => stopVoice(participant));
  hooks.add('serverStopping', () => sfuPool.stopProcesses());
}
