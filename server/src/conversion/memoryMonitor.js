// A worker thread of the converter process. It still runs while a decoder blocks the main thread,
// and resident size includes the native and WebAssembly memory that a V8 heap limit omits.
import { parentPort, workerData } from 'node:worker_threads';

const POLL_INTERVAL_MS = 50;

function enforceMemoryLimit() {
  if (process.memoryUsage.rss() > workerData.memoryLimitBytes) process.kill(process.pid, 'SIGKILL');
}

enforceMemoryLimit();
setInterval(enforceMemoryLimit, POLL_INTERVAL_MS);
parentPort.postMessage('started');
