import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export function createStorage(config) {
  return new Disk(new FSDriver({ location: config.storageDirectory, visibility: 'private' }));
}
