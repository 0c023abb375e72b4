import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { createSmsInbox, type SmsInbox } from '@medunitsa/dev/server/smsInbox';

interface GatewayRequest {
  method: string | undefined;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

interface GatewayResponse {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

type GatewayResponder = (request: GatewayRequest) => GatewayResponse | Promise<GatewayResponse>;

export interface MockSmsGateway {
  url: string;
  /** The SMS_* settings that point a server at this gateway. */
  env: { SMS_URL: string; SMS_SUCCESS: string };
  /** Oldest first. */
  requests: GatewayRequest[];
  /** The messages of the requests that follow `env.SMS_URL`. */
  inbox: SmsInbox;
  /** Replaces the default responder, which accepts every request. */
  setResponder(responder: GatewayResponder): void;
  stopGateway(): Promise<void>;
}

export const ACCEPTED_RESPONSE: GatewayResponse = { status: 200, body: 'OK' };

/** An HTTP server on a free loopback port. */
export async function startMockSmsGateway(): Promise<MockSmsGateway> {
  const requests: GatewayRequest[] = [];
  const inbox = createSmsInbox();
  let buildResponse: GatewayResponder = () => ACCEPTED_RESPONSE;

  const server = createServer(async (incoming, outgoing) => {
    const query = Object.fromEntries(new URL(incoming.url ?? '', 'http://127.0.0.1').searchParams);
    const { method, headers } = incoming;
    const request = { method, headers, query, body: await readText(incoming) };
    requests.push(request);
    if (query.phone && query.text) await inbox.sendSms({ phone: query.phone, text: query.text });
    const response = await buildResponse(request);
    outgoing.writeHead(response.status, response.headers).end(response.body);
  });
  server.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    env: { SMS_URL: `${url}/send?phone={phone}&text={text}`, SMS_SUCCESS: '^OK' },
    requests,
    inbox,
    setResponder(responder) {
      buildResponse = responder;
    },
    async stopGateway() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
