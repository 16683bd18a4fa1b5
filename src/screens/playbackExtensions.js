import { getHandStatus } from '../components/hands/handStatus.js';
import { PlacedObjectsLayer } from '../components/presenting/scene/PlacedObjectsLayer.js';
import { StreamScreensLayer } from '../components/presenting/scene/StreamScreensLayer.js';
import { StreamBanner } from '../components/presenting/streams/StreamBanner.js';
import { StreamVideoPlayer } from '../components/presenting/video/StreamVideoPlayer.js';
import { StreamVideoUnderlay } from '../components/presenting/video/StreamVideoUnderlay.js';
import { ReactionLayer } from '../components/reactions/ReactionLayer.js';
import { VoicePlayback } from '../components/recordings/playback/VoicePlayback.js';
import { getMicrophoneStatus } from '../components/voice/microphoneStatus.js';
import { ChatBubble } from '../components/world/chat/ChatBubble.js';

/**
 * What features add to a recording's playback, in the lists that worldExtensions.js describes. An
 * entry must work for a viewer without an avatar, and must send no session event.
 */
export const PLAYBACK_EXTENSIONS = {
  controllers: [VoicePlayback, StreamVideoPlayer],
  sceneLayers: [PlacedObjectsLayer, StreamScreensLayer],
  underlays: [StreamVideoUnderlay],
  /** These remount after each seek. */
  overlays: [ChatBubble, ReactionLayer],
  banners: [StreamBanner],
  participantStatuses: [getHandStatus, getMicrophoneStatus],
};
