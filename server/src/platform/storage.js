import { createRequire } from 'node:module';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

function createS3Driver(config) {
  // Loaded here, so that a node on local disk does not load the S3 client.
  const { S3Driver } = createRequire(import.meta.url)('flydrive/drivers/s3');
  return new S3Driver({
    endpoint: config.s3Endpoint,
    bucket: config.s3Bucket,
    region: config.s3Region,
    credentials: { accessKeyId: config.s3AccessKeyId, secretAccessKey: config.s3SecretAccessKey },
    visibility: 'private',
    // Self-hosted stores commonly lack bucket subdomains, ACLs and trailing checksums.
    forcePathStyle: true,
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });
}

export function createStorage(config) {
  if (config.s3Endpoint) return new Disk(createS3Driver(config));
  return new Disk(new FSDriver({ location: config.storageDirectory, visibility: 'private' }));
}
