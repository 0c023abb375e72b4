import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from './addresses';

const PORT_RANGE_SIZE = 100;

async function canListen(port: number, host?: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Returns the first free port at or above `firstPort`. */
export async function findFreePort(firstPort: number): Promise<number> {
  for (let port = firstPort; port < firstPort + PORT_RANGE_SIZE; port += 1) {
    // macOS and Windows let a loopback listener and a wildcard listener share a port.
    if ((await canListen(port, LOOPBACK_HOST)) && (await canListen(port))) return port;
  }
  throw new Error(`None of the ${PORT_RANGE_SIZE} ports from firstPort=${firstPort} is free`);
}
