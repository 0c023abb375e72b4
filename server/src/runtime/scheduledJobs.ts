import { pruneChallenges } from '../accounts/pruneChallenges';
import { deleteIdleSessions } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import { expireOrders } from '../orders/expireOrders';
import { startJob, type ScheduledJob } from './startJob';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '0 * * * *';

/** Every process runs every job, so each job must tolerate a concurrent run. */
export function startScheduledJobs(dependencies: ServerDependencies): Promise<ScheduledJob[]> {
  const { db, clock, logger } = dependencies;
  const jobs = [
    { name: 'expireOrders', cronPattern: EVERY_MINUTE, runJob: () => expireOrders(dependencies) },
    {
      name: 'pruneChallenges',
      cronPattern: EVERY_MINUTE,
      runJob: () => pruneChallenges(db, clock.now()),
    },
    {
      name: 'deleteIdleSessions',
      cronPattern: EVERY_HOUR,
      runJob: () => deleteIdleSessions(db, clock.now()),
    },
  ];
  return Promise.all(jobs.map((job) => startJob(job, logger)));
}
