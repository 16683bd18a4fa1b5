import { useVideoPlayer } from 'expo-video';
import { useCallback, useEffect, useId, useLayoutEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAutomaticRetry } from '../../../data/useAutomaticRetry.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { selectApprovedHosts, selectIsVideoMuted, selectVideoStream } from '../selectors.js';
import { getItemStatus } from '../statusMessages.js';
import { usePresentedItem } from '../usePresentedItem.js';
import { createPlayerSynchronizer } from './playerSynchronizer.js';
import { usePlayerStatus } from './usePlayerStatus.js';
import { NO_PLAYBACK, getPlaybackObservable, hasVideoPicture } from './videoPlayback.js';

const SYNCHRONIZATION_INTERVAL_MS = 500;

/**
 * Plays the world's video at the time of the world's clock. It draws nothing, so the sound continues
 * without a 3D view. Views get its player from `useVideoPlayback`.
 */
export function StreamVideoPlayer() {
  const stream = useWorldSelector(selectVideoStream);
  return stream && <VideoSource key={stream.id} stream={stream} />;
}

function VideoSource({ stream }) {
  const approvedHosts = useWorldSelector(selectApprovedHosts);
  const { item, refetch, ...loadState } = usePresentedItem(stream.contentId);
  const [attempt, setAttempt] = useState({ index: 0, initialStatus: 'loading' });
  const { contentId } = stream;

  const reload = useCallback(
    (initialStatus) => {
      if (contentId) refetch();
      setAttempt(({ index }) => ({ index: index + 1, initialStatus }));
    },
    [contentId, refetch],
  );

  const url = item?.fileUrl ?? stream.url;
  if (!url) {
    const status = contentId ? getItemStatus(loadState) : 'notRecorded';
    return <PlaybackPublisher status={status} retry={refetch} />;
  }
  if (!stream.isTrusted && !approvedHosts.includes(new URL(url).host)) {
    return <PlaybackPublisher status="untrusted" />;
  }
  return (
    <SynchronizedPlayer
      key={`${attempt.index}/${url}`}
      stream={stream}
      url={url}
      attempt={attempt}
      onReload={reload}
    />
  );
}

function configurePlayer(player) {
  // The session's voice call holds the audio focus, and the video must not interrupt it.
  player.audioMixingMode = 'mixWithOthers';
}

function setPlayerMuted(player, isMuted) {
  player.muted = isMuted;
}

function SynchronizedPlayer({ stream, url, attempt, onReload }) {
  const { clock } = useWorld();
  const isMuted = useWorldSelector(selectIsVideoMuted);
  const player = useVideoPlayer(url, configurePlayer);
  const synchronizePlayer = useMemo(() => createPlayerSynchronizer(player), [player]);
  const { status, isWaiting } = usePlayerStatus(player, attempt.initialStatus);
  const retry = useCallback(() => onReload('loading'), [onReload]);

  useAutomaticRetry(status === 'failed' && !isWaiting, () => onReload('failed'), attempt.index);
  useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (status !== 'ready') return undefined;
    function synchronizeInForeground() {
      if (AppState.currentState !== 'background') synchronizePlayer(stream, clock);
    }
    synchronizeInForeground();
    const intervalId = setInterval(synchronizeInForeground, SYNCHRONIZATION_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [status, synchronizePlayer, stream, clock]);

  return <PlaybackPublisher status={status} player={player} retry={retry} />;
}

function PlaybackPublisher({ status, player = null, retry }) {
  const { setValue } = getPlaybackObservable(useWorld());
  const playerKey = useId();
  // A layout effect, so that views drop a player before `useVideoPlayer` releases it.
  useLayoutEffect(() => {
    const { isLive, duration } = hasVideoPicture(status) ? player : {};
    setValue({ status, player, playerKey, retry, isLive, durationSec: duration });
    return () => setValue(NO_PLAYBACK);
  }, [setValue, status, player, playerKey, retry]);
  return null;
}
