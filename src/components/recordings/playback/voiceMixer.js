import { createTrackPlayer } from './trackPlayer.js';
import { selectTracks } from './trackSelection.js';

/** Holds a player for each track that `selectTracks` returns, and for no other. */
export function createVoiceMixer(playback, createAudioPlayer) {
  /** A renewed URL gets a new player. */
  const playersByUrl = new Map();

  function releasePlayer(url) {
    playersByUrl.get(url).releasePlayer();
    playersByUrl.delete(url);
  }

  function updatePlayers() {
    const selections = selectTracks(playback);
    for (const [url, player] of playersByUrl) {
      const isSelected = selections.some(({ track }) => track.url === url);
      if (!isSelected || player.hasFailed()) releasePlayer(url);
    }

    for (const { track, volume } of selections) {
      if (!playersByUrl.has(track.url)) {
        playersByUrl.set(track.url, createTrackPlayer(createAudioPlayer, track));
      }
      playersByUrl.get(track.url).updatePlayer({
        positionMs: playback.getPositionMs(),
        rate: playback.world.clock.rate,
        seekCount: playback.state.getValue().seekCount,
        volume,
      });
    }
  }

  return { updatePlayers, releasePlayers: () => [...playersByUrl.keys()].forEach(releasePlayer) };
}
