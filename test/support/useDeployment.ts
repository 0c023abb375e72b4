import { afterAll, beforeAll } from 'vitest';
import { startMockSmsGateway, type MockSmsGateway } from './mockSmsGateway';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { createTestDatabase, type TestDatabase } from './testDatabase';

interface Deployment {
  database: TestDatabase;
  smsGateway: MockSmsGateway;
  startProcess(env?: Record<string, string | undefined>): Promise<ServerProcess>;
}

/** An empty database and a mock gateway for the enclosing `describe`, which stops its processes. */
export function useDeployment(): Deployment {
  const processes: ServerProcess[] = [];
  const deployment = {
    async startProcess(env) {
      const { database, smsGateway } = deployment;
      const serverProcess = await startServerProcess({
        databaseUrl: database.url,
        smsGateway,
        env,
      });
      processes.push(serverProcess);
      return serverProcess;
    },
  } as Deployment;
  beforeAll(async () => {
    deployment.database = await createTestDatabase();
    deployment.smsGateway = await startMockSmsGateway();
  });
  afterAll(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stopProcess('SIGKILL')));
    await deployment.smsGateway.stopGateway();
    await deployment.database.dropDatabase();
  });
  return deployment;
}
