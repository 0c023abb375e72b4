import { Cron } from 'croner';
import type { Logger } from 'pino';
import { describeError } from '../logging';

interface JobDefinition {
  name: string;
  cronPattern: string;
  runJob(): Promise<unknown>;
}

export interface ScheduledJob {
  /** Cancels the schedule, and resolves when the current run has finished. */
  stopJob(): Promise<void>;
}

/** Runs `job` once, then on its schedule. A failed run is logged and does not end the schedule. */
export async function startJob(job: JobDefinition, logger: Logger): Promise<ScheduledJob> {
  async function runAndLogErrors(): Promise<void> {
    try {
      await job.runJob();
    } catch (error) {
      logger.error({ job: job.name, error: describeError(error) }, 'Scheduled job failed');
    }
  }

  let latestRun = runAndLogErrors();
  await latestRun;
  const cron = new Cron(job.cronPattern, { protect: true }, async () => {
    latestRun = runAndLogErrors();
    await latestRun;
  });
  return {
    async stopJob() {
      cron.stop();
      await latestRun;
    },
  };
}
