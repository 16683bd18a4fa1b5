import { createRequire } from 'node:module';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { StartupError } from './startup.js';

/** The SDK has no timeout by default, and a stopping recording holds its session's mutex. */
const S3_TIMEOUTS_MS = { connectionTimeout: 10_000, socketTimeout: 60_000 };
/** The SDK's default of 50 would queue every request behind 50 people who are watching a video. */
const S3_AGENT_OPTIONS = { maxSockets: Infinity };

function createS3Driver(config) {
  // Loaded here, so that a node on local disk does not load the S3 client.
  const { S3Driver } = createRequire(import.meta.url)('flydrive/drivers/s3');
  return new S3Driver({
    endpoint: config.s3Endpoint,
    bucket: config.s3Bucket,
    region: config.s3Region,
    credentials: { accessKeyId: config.s3AccessKeyId, secretAccessKey: config.s3SecretAccessKey },
    visibility: 'private',
    requestHandler: {
      ...S3_TIMEOUTS_MS,
      httpAgent: S3_AGENT_OPTIONS,
      httpsAgent: S3_AGENT_OPTIONS,
    },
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

/** Without this check, a wrong setting would show only at the first upload or recording. */
export async function assertStorageWritable({ config, node, storage }) {
  const storageKey = `write-check-${node.id}`;
  try {
    await storage.put(storageKey, node.id);
    await storage.delete(storageKey);
  } catch ({ cause }) {
    const target = config.s3Endpoint
      ? `S3_BUCKET ${config.s3Bucket} at S3_ENDPOINT ${config.s3Endpoint}`
      : `STORAGE_DIRECTORY ${config.storageDirectory}`;
    throw new StartupError(`Cannot write to ${target} (${cause.code ?? cause.name}).`);
  }
}
