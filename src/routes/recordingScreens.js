import { PlaybackScreen } from '../screens/PlaybackScreen.js';
import { RecordingScreen } from '../screens/RecordingScreen.js';
import { SharedRecordingsScreen } from '../screens/SharedRecordingsScreen.js';
import { ShareRecordingScreen } from '../screens/ShareRecordingScreen.js';

export const RECORDING_SCREENS = [
  { name: 'Playback', component: PlaybackScreen, isScene: true },
  { name: 'Recording', component: RecordingScreen, path: 'recording/:recordingId' },
  { name: 'SharedRecordings', component: SharedRecordingsScreen },
  { name: 'ShareRecording', component: ShareRecordingScreen },
];
