import { startSfuProcess } from './sfuProcess.js';

/** Up to `VOICE_PROCESS_COUNT` SFU processes, each forked when a session first needs it. */
export function createSfuPool({ config, logger }) {
  const sfuProcesses = Array.from({ length: config.voiceProcessCount }, () => null);

  /** Returns the process with the fewest peers. */
  function acquireProcess() {
    const peerCounts = sfuProcesses.map((sfuProcess) => sfuProcess?.getPeerCount() ?? 0);
    const processIndex = peerCounts.indexOf(Math.min(...peerCounts));
    if (!sfuProcesses[processIndex]?.isRunning()) {
      const port = config.voicePort + processIndex;
      sfuProcesses[processIndex] = startSfuProcess({ bindAddress: config.host, port, logger });
    }
    return sfuProcesses[processIndex];
  }

  function stopProcesses() {
    return Promise.all(sfuProcesses.map((sfuProcess) => sfuProcess?.stop()));
  }

  return { acquireProcess, stopProcesses };
}
