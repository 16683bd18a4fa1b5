// A worker thread of the converter process. It still runs while a decoder blocks the main thread,
// and resident size includes the native and WebAssembly memory that a V8 heap limit omits.
import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

const POLL_INTERVAL_MS = 50;
const KILOBYTE = 1024;

/** Returns an empty string when the process has exited, or the system is not Linux. */
function readProcessFile(processId, fileName) {
  try {
    return readFileSync(`/proc/${processId}/${fileName}`, 'utf8');
  } catch {
    return '';
  }
}

function getResidentBytes(processId) {
  const kilobytes = readProcessFile(processId, 'status').match(/^VmRSS:\s*(\d+)/m)?.[1] ?? 0;
  return Number(kilobytes) * KILOBYTE;
}

/** Includes the child processes, which are ffmpeg and ffprobe. */
function getTotalResidentBytes() {
  const childIds = readProcessFile(process.pid, `task/${process.pid}/children`).match(/\d+/g) ?? [];
  return childIds.reduce(
    (total, childId) => total + getResidentBytes(childId),
    process.memoryUsage.rss(),
  );
}

function enforceMemoryLimit() {
  if (getTotalResidentBytes() > workerData.memoryLimitBytes) process.kill(-process.pid, 'SIGKILL');
}

enforceMemoryLimit();
setInterval(enforceMemoryLimit, POLL_INTERVAL_MS);
parentPort.postMessage('started');
