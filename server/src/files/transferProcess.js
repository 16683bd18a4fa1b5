// The entry point of the child process that `runTransferProcess` starts.
import { json as readJson } from 'node:stream/consumers';
import { createStorage } from '../platform/storage.js';
import { runTransfer } from './transfers.js';

const { config, transfer } = await readJson(process.stdin);
try {
  await runTransfer(createStorage(config), transfer);
} catch (error) {
  // The parent logs this output, and the error's other properties can hold a signed request.
  console.error(error.message, error.cause?.message ?? '');
  process.exit(1);
}
