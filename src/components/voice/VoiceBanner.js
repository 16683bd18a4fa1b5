import { useState } from 'react';
import { useServices } from '../../global/services.js';
import { Banner } from '../ui/Banner.js';
import { useMicrophonePermission } from './microphonePermission.js';
import { useVoiceState } from './voiceClient.js';
import { UNAVAILABLE_MESSAGE, UNSUPPORTED_MESSAGE } from './voiceText.js';

/** Says why the user cannot hear or talk. */
export function VoiceBanner() {
  const { voice } = useServices();
  const { connectionStatus } = useVoiceState();
  const permission = useMicrophonePermission();
  const [isDismissed, setIsDismissed] = useState(false);

  if (connectionStatus === 'unsupported') {
    return isDismissed ? null : (
      <Banner
        icon="volume-off"
        message={UNSUPPORTED_MESSAGE}
        actionLabel="OK"
        onAction={() => setIsDismissed(true)}
      />
    );
  }
  if (connectionStatus === 'unavailable') {
    return <Banner icon="volume-off" message={UNAVAILABLE_MESSAGE} />;
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="microphone-off"
      message="Microphone is off. You can still listen."
      actionLabel="Settings"
      onAction={voice.openSettings}
    />
  );
}
