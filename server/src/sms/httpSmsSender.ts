import type { SmsMessage, SmsSender } from './smsSender';
import { renderSmsTemplate, type TemplateEncoding } from './smsTemplate';

/** Shorter than the app's 15 s request timeout, so that the shopper gets the server's answer. */
const DEFAULT_TIMEOUT_MS = 10_000;

export interface SmsGatewayConfig {
  method: 'GET' | 'POST';
  urlTemplate: string;
  headers: Headers;
  body?: { template: string; encoding: TemplateEncoding };
  successPattern: RegExp;
}

/** Carries only `code`: the request and the gateway's reply hold credentials, the phone and the text. */
class SmsGatewayError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The SMS gateway request failed with code=${code}`);
    this.name = 'SmsGatewayError';
    this.code = code;
  }
}

async function requestGateway(
  { method, urlTemplate, headers, body }: SmsGatewayConfig,
  message: SmsMessage,
  timeoutMs: number,
): Promise<{ response: Response; responseText: string }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(renderSmsTemplate(urlTemplate, 'url', message), {
      method,
      headers,
      body: body && renderSmsTemplate(body.template, body.encoding, message),
      // Following a redirect could pass the credentials to another host.
      redirect: 'manual',
      signal,
    });
    return { response, responseText: await response.text() };
  } catch {
    throw new SmsGatewayError(signal.aborted ? 'TIMEOUT' : 'CONNECTION_FAILED');
  }
}

export function createHttpSmsSender(
  config: SmsGatewayConfig,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsSender {
  return {
    async sendSms(message) {
      const { response, responseText } = await requestGateway(config, message, timeoutMs);
      if (!response.ok) throw new SmsGatewayError(`HTTP_${response.status}`);
      if (!config.successPattern.test(responseText)) {
        throw new SmsGatewayError('SMS_SUCCESS_NOT_MATCHED');
      }
    },
  };
}
