// The entry point of the child process that `runConverter` starts.
import { once } from 'node:events';
import os from 'node:os';
import { inspect } from 'node:util';
import { Worker } from 'node:worker_threads';
import { ConversionError } from './conversionError.js';

/** Imported on demand, so that a conversion loads only its own libraries. */
const CONVERTER_LOADERS = {
  image: async () => (await import('./convertImage.js')).convertImage,
  model: async () => (await import('./model/convertModel.js')).convertModel,
  slides: async () => (await import('./convertSlides.js')).convertSlides,
  video: async () => (await import('./convertVideo.js')).convertVideo,
};

async function runTask(task) {
  try {
    const convertFile = await CONVERTER_LOADERS[task.type]();
    return { result: await convertFile(task) };
  } catch (error) {
    const failureReason = error instanceof ConversionError ? error.message : null;
    return { failureReason, details: inspect(error) };
  }
}

const { task, memoryLimitBytes } = JSON.parse(process.argv[2]);

// Live sessions get the CPU first. A larger number is a lower priority.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
const memoryMonitor = new Worker(new URL('./memoryMonitor.js', import.meta.url), {
  workerData: { memoryLimitBytes },
});
// Without the server, nothing would apply the timeout to this process group.
process.once('disconnect', () => process.kill(-process.pid, 'SIGKILL'));

await once(memoryMonitor, 'message');
process.send(await runTask(task), () => process.exit());
