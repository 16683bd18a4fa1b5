import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';

function createS3Driver(config) {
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
