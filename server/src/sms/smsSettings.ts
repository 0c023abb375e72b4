import { z } from 'zod';
import type { SmsGatewayConfig } from './httpSmsSender';
import { renderSmsTemplate } from './smsTemplate';

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';
const JSON_START_PATTERN = /^\s*(\[|\{\s*")/;
const SAMPLE_MESSAGE = { phone: '+79000000000', text: 'text' };

function parseOrUndefined<T>(parse: (text: string) => T, text: string): T | undefined {
  try {
    return parse(text);
  } catch {
    return undefined;
  }
}

/** Reports `message` in place of the error that `parse` throws, which can quote a credential. */
function createParsedSchema<T>(parse: (text: string) => T, message: string): z.ZodType<T, string> {
  return z.string('is required').transform((text, context) => {
    const value = parseOrUndefined(parse, text);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

function isFetchableUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, username, password } = new URL(text);
  return ['http:', 'https:'].includes(protocol) && username === '' && password === '';
}

const smsVariablesSchema = z.object({
  SMS_URL: z
    .string('is required')
    .refine(
      isFetchableUrl,
      'must be an HTTP(S) URL without user:password (set Authorization in SMS_HEADERS instead)',
    ),
  SMS_BODY: z.string().optional(),
  SMS_HEADERS: createParsedSchema(
    (text) => new Headers(JSON.parse(text)),
    'must be a JSON object of header names and values',
  ).optional(),
  SMS_SUCCESS: createParsedSchema((text) => new RegExp(text), 'must be a regular expression'),
});

function buildGatewayConfig(variables: z.infer<typeof smsVariablesSchema>): SmsGatewayConfig {
  const { SMS_URL, SMS_BODY, SMS_HEADERS, SMS_SUCCESS } = variables;
  const headers = new Headers(SMS_HEADERS);
  const config = { urlTemplate: SMS_URL, headers, successPattern: SMS_SUCCESS };
  if (SMS_BODY === undefined) return { ...config, method: SMS_HEADERS ? 'POST' : 'GET' };

  const defaultContentType = JSON_START_PATTERN.test(SMS_BODY)
    ? 'application/json'
    : FORM_CONTENT_TYPE;
  const contentType = headers.get('Content-Type') ?? defaultContentType;
  headers.set('Content-Type', contentType);
  const encoding = /json/i.test(contentType) ? 'json' : 'url';
  return { ...config, method: 'POST', body: { template: SMS_BODY, encoding } };
}

function findTemplateError({ urlTemplate, headers, body }: SmsGatewayConfig): string | undefined {
  const templates = urlTemplate + (body?.template ?? '');
  if (!/\{phone(Digits)?\}/.test(templates) || !templates.includes('{text}')) {
    return 'SMS_URL or SMS_BODY must contain the {phone} and {text} placeholders';
  }
  if (body?.encoding === 'json') {
    const sampleBody = renderSmsTemplate(body.template, 'json', SAMPLE_MESSAGE);
    if (!parseOrUndefined(JSON.parse, sampleBody)) {
      return 'SMS_BODY must be valid JSON, with {phone} and {text} inside quotes';
    }
  }
  if (body?.encoding === 'url' && !headers.get('Content-Type')?.startsWith(FORM_CONTENT_TYPE)) {
    return `SMS_HEADERS must set Content-Type to application/json or ${FORM_CONTENT_TYPE}`;
  }
  return undefined;
}

/** Parses the SMS_* environment variables. */
export const smsSettingsSchema = smsVariablesSchema.transform((variables, context) => {
  const config = buildGatewayConfig(variables);
  const message = findTemplateError(config);
  if (message) context.addIssue({ code: 'custom', message });
  return config;
});
