import type { SmsMessage } from './smsSender';

export type TemplateEncoding = 'url' | 'json';

const PLACEHOLDER_PATTERN = /\{(phone|phoneDigits|text)\}/g;

const VALUE_ENCODERS: Record<TemplateEncoding, (value: string) => string> = {
  url: encodeURIComponent,
  // The template supplies the enclosing quotes.
  json: (value) => JSON.stringify(value).slice(1, -1),
};

/** Substitutes `{phone}` (E.164), `{phoneDigits}` (without the plus sign) and `{text}`. */
export function renderSmsTemplate(
  template: string,
  encoding: TemplateEncoding,
  { phone, text }: SmsMessage,
): string {
  const values: Record<string, string> = { phone, phoneDigits: phone.slice(1), text };
  const encodeValue = VALUE_ENCODERS[encoding];
  return template.replace(PLACEHOLDER_PATTERN, (_match, name) => encodeValue(values[name]));
}
