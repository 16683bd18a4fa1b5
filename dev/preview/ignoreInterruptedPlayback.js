/**
 * A browser rejects a video's pending `play()` when the video is paused or removed first. expo-video
 * discards that promise, so the app cannot catch the rejection. Phones have no such promise.
 */
export function ignoreInterruptedPlayback() {
  window.addEventListener('unhandledrejection', (event) => {
    const { name, message } = event.reason ?? {};
    if (name === 'AbortError' && message.startsWith('The play() request')) event.preventDefault();
  });
}
