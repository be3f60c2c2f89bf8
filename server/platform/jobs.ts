import type { Logger } from 'pino';

import type { Events, Jobs } from '@server/context';

import { LEASE_MS, type Leases } from './leases';

const RENEW_MS = 1_000;
/** The longest wait after a failure, so that an outage does not cost a rare job its turn. */
const RETRY_MS = 30_000;
const WAKE = 'jobs.wake';

interface Job {
  readonly name: string;
  readonly everyMs: number;
  readonly work: () => Promise<number | void>;
  /** On this process's monotonic clock. */
  heldUntil: number;
  woken: boolean;
  timer?: NodeJS.Timeout | undefined;
  running?: Promise<void> | undefined;
}

export interface JobRunner extends Jobs {
  start(): Promise<void>;
  /** Runs one job to its end here, after any run under way, and passes on its failure. */
  run(name: string): Promise<void>;
  /** Waits for the runs under way, then hands the jobs to the other processes. */
  stop(): Promise<void>;
}

export function createJobs(leases: Leases, events: Events, log: Logger): JobRunner {
  const jobs = new Map<string, Job>();
  let active = false;
  let renewer: NodeJS.Timeout | undefined;
  let renewing: Promise<void> | undefined;

  function execute(job: Job): Promise<number | void> {
    clearTimeout(job.timer);
    job.timer = undefined;
    job.woken = false;
    const result = Promise.resolve().then(job.work);
    job.running = result
      .catch((error: unknown) => {
        log.error({ err: error, job: job.name }, 'a job failed');
        return Math.min(job.everyMs, RETRY_MS);
      })
      .then((delay) => {
        job.running = undefined;
        if (active) job.timer = setTimeout(() => runIfHeld(job), job.woken ? 0 : (delay ?? job.everyMs));
      });
    return result;
  }

  /** A job that is neither running nor timed is due, and starts at the next renewal of its lease. */
  function runIfHeld(job: Job): void {
    clearTimeout(job.timer);
    job.timer = undefined;
    if (job.running) job.woken = true;
    else if (active && performance.now() < job.heldUntil) void execute(job);
  }

  async function renew(): Promise<void> {
    const heldUntil = performance.now() + LEASE_MS;
    try {
      const held = await leases.renew([...jobs.keys()]);
      for (const job of jobs.values()) {
        job.heldUntil = held.includes(job.name) ? heldUntil : 0;
        if (!job.timer && !job.running) runIfHeld(job);
      }
    } catch (error) {
      log.warn({ err: error }, 'could not renew the job leases');
    }
    renewing = undefined;
  }

  events.onSignal(WAKE, (name) => {
    const job = jobs.get(name);
    if (job) runIfHeld(job);
  });
  events.onGap(() => jobs.forEach(runIfHeld));

  return {
    every(name, everyMs, work) {
      if (jobs.has(name)) throw new Error(`There are two jobs named ${name}.`);
      jobs.set(name, { name, everyMs, work, heldUntil: 0, woken: false });
    },
    wake: (name) => events.signal(WAKE, name),
    async start() {
      active = true;
      await renew();
      renewer = setInterval(() => (renewing ??= renew()), RENEW_MS);
    },
    async run(name) {
      const job = jobs.get(name);
      if (!job)
        throw new Error(`There is no job named ${name}. The jobs are ${[...jobs.keys()].join(', ')}.`);
      while (job.running) await job.running;
      await execute(job);
    },
    async stop() {
      active = false;
      jobs.forEach((job) => clearTimeout(job.timer));
      await Promise.all([...jobs.values()].map((job) => job.running));
      clearInterval(renewer);
      await renewing;
      await leases
        .releaseAll()
        .catch((error: unknown) => log.warn({ err: error }, 'the job leases will lapse'));
    },
  };
}
