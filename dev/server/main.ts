import { parseArgs } from 'node:util';
import { migrateDatabase } from '@medunitsa/server/db/migrateDatabase';
import { systemClock } from '@medunitsa/server/dependencies';
import { startHttpServer } from '@medunitsa/server/runtime/httpServer';
import { startScheduledJobs } from '@medunitsa/server/runtime/scheduledJobs';
import { startJob } from '@medunitsa/server/runtime/startJob';
import { generateSecretToken } from '@medunitsa/server/secretTokens';
import { pino } from 'pino';
import { seedDatabase } from '../seed/seedDatabase';
import { refreshSeedStock } from '../seed/seedStock';
import { LOOPBACK_HOST, WILDCARD_HOST } from './addresses';
import { createDevApp } from './devApp';
import { openDevDatabase } from './devDatabase';
import { findFreePort } from './findFreePort';
import { prebuildWebBundle, startMetro } from './metro';
import { createSmsInbox } from './smsInbox';
import { formatStartupSummary } from './startupSummary';

const DEFAULT_API_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;
const EVERY_MINUTE = '* * * * *';

const { values: flags } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
const logger = pino({ level: 'warn' });
const db = await openDevDatabase(logger).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await migrateDatabase(db);

const dependencies = {
  db,
  logger,
  clock: systemClock,
  smsSender: createSmsInbox(({ phone, text }) => console.log(`SMS to ${phone}: ${text}`)),
  settings: { authSecret: generateSecretToken(), trustedProxyCount: 0, dailySmsLimit: 10_000 },
};
const metroPort = await findFreePort(DEFAULT_METRO_PORT);
const apiPort = await findFreePort(Number(process.env.PORT) || DEFAULT_API_PORT);
const network = { apiPort, metroPort, servesNetwork: flags.phone };
const host = flags.phone ? WILDCARD_HOST : LOOPBACK_HOST;
await startHttpServer(createDevApp(dependencies, metroPort), host, apiPort);

console.log(
  'Preparing the database and bundling the app. The addresses appear when both are done.',
);
startMetro(network);
const [seed] = await Promise.all([seedDatabase(dependencies), prebuildWebBundle(metroPort)]);

await startScheduledJobs(dependencies);
if (seed) {
  await startJob(
    {
      name: 'refreshSeedStock',
      cronPattern: EVERY_MINUTE,
      runJob: () => refreshSeedStock(dependencies, seed),
    },
    logger,
  );
}
console.log(formatStartupSummary({ ...network, pharmacyKey: seed?.pharmacyKey }));
