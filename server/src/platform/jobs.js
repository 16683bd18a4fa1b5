import { PgBoss } from 'pg-boss';

const POOL_SIZE = 3;
const STOP_TIMEOUT_MS = 10_000;

/** No job depends on another, so the polling of job flows finds nothing. */
const FLOW_INTERVAL_SECONDS = 3600;

/** Polling finds only retries and other nodes' jobs: `enqueue` wakes this node's worker at once. */
const WORKER_OPTIONS = { includeMetadata: true, pollingIntervalSeconds: 10 };

/**
 * The job queue. Any node can take a job and a failed job is retried, so a handler must be
 * idempotent and must not rely on a live session. Job data holds ids only, and a user's id only as
 * `userId`, so that `deleteUserJobs` finds it.
 */
export function createJobs(config, logger) {
  const boss = new PgBoss({
    connectionString: config.databaseUrl,
    max: POOL_SIZE,
    schedule: false,
    // The instance registry samples the event loop 50 times a second.
    registerInstance: false,
    flowIntervalSeconds: FLOW_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.warn({ err: error }, 'Job queue failed'));
  const queues = new Map();

  /**
   * @param {string} name
   * @param {(data: object, job: import('pg-boss').Job) => Promise<void>} handler
   * @param {import('pg-boss').QueueOptions} [queueOptions]
   */
  function define(name, handler, queueOptions = {}) {
    queues.set(name, { handler, queueOptions, workerId: null });
  }

  async function enqueue(name, data, sendOptions) {
    const jobId = await boss.send(name, data, sendOptions);
    boss.notifyWorker(queues.get(name).workerId);
    return jobId;
  }

  /** Deletes a user's jobs in any state, because the queue keeps a finished job for days. */
  async function deleteUserJobs(userId) {
    for (const name of queues.keys()) {
      let jobPage;
      do {
        jobPage = await boss.findJobs(name, { where: { data: { userId } } });
        for (const { id } of jobPage) await boss.deleteJob(name, id);
      } while (jobPage.length > 0);
    }
  }

  async function runJob(name, job) {
    try {
      await queues.get(name).handler(job.data, job);
    } catch (error) {
      logger.error({ err: error, queue: name, jobId: job.id }, 'Job failed');
      throw error;
    } finally {
      // Fetches the next job without waiting for the polling interval.
      boss.notifyWorker(queues.get(name).workerId);
    }
  }

  async function start() {
    await boss.start();
    for (const [name, queue] of queues) {
      await boss.createQueue(name, queue.queueOptions);
      queue.workerId = await boss.work(name, WORKER_OPTIONS, ([job]) => runJob(name, job));
    }
  }

  return {
    define,
    enqueue,
    deleteUserJobs,
    start,
    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
