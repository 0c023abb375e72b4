import { pino } from 'pino';
import { createApp } from './app';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { systemClock, type ServerDependencies } from './dependencies';
import { describeError } from './logging';
import { startHttpServer } from './runtime/httpServer';
import { parseProcessSettings, SettingsError } from './runtime/processSettings';
import { startScheduledJobs } from './runtime/scheduledJobs';
import { createHttpSmsSender } from './sms/httpSmsSender';

const logger = pino();

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that the process group has already received.
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  const settings = parseProcessSettings(process.env);
  const db = connectDatabase(settings.databaseUrl, logger);
  logger.info('Migrating the database at DATABASE_URL');
  await migrateDatabase(db);

  const dependencies: ServerDependencies = {
    db,
    logger,
    clock: systemClock,
    smsSender: createHttpSmsSender(settings.smsGateway),
    settings: settings.server,
  };
  const shutdownSignal = waitForShutdownSignal();
  const jobs = await startScheduledJobs(dependencies);
  const httpServer = await startHttpServer(createApp(dependencies), settings.host, settings.port);
  logger.info(httpServer.address, 'Server listening');

  const signal = await shutdownSignal;
  logger.info({ signal }, 'Shutting down');
  await Promise.all([httpServer.closeServer(), ...jobs.map((job) => job.stopJob())]);
  await db.$client.end();
}

/** Replaces Node's own report, whose error message can hold query parameters. */
function exitWithError(error: unknown): never {
  if (error instanceof SettingsError) console.error(error.message);
  else logger.fatal({ error: describeError(error) }, 'Server failed');
  process.exit(1);
}

process.on('uncaughtException', exitWithError);
await runServer().catch(exitWithError);
