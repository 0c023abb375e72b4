import { pino } from 'pino';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startJob } from './startJob';

const MINUTE_MS = 60_000;

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2026-01-01T00:00:30Z') });
});
afterEach(() => {
  vi.useRealTimers();
});

function startMinutelyJob(runJob) {
  return startJob({ name: 'test', cronPattern: '* * * * *', runJob }, pino({ level: 'silent' }));
}

test('runs the job at start', async () => {
  const runJob = vi.fn();
  await startMinutelyJob(runJob);
  expect(runJob).toHaveBeenCalledTimes(1);
});

test('keeps to the schedule after failed runs', async () => {
  const runJob = vi.fn().mockRejectedValue(new Error('Job failed'));
  await startMinutelyJob(runJob);
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(runJob).toHaveBeenCalledTimes(3);
});

test('does not run a stopped job', async () => {
  const runJob = vi.fn();
  const job = await startMinutelyJob(runJob);
  await job.stopJob();
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(runJob).toHaveBeenCalledTimes(1);
});
