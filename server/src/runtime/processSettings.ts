import { z } from 'zod';
import type { ServerSettings } from '../dependencies';
import type { SmsGatewayConfig } from '../sms/httpSmsSender';
import { smsSettingsSchema } from '../sms/smsSettings';

interface ProcessSettings {
  databaseUrl: string;
  host: string;
  port: number;
  server: ServerSettings;
  smsGateway: SmsGatewayConfig;
}

/** Its message names each invalid variable, and never quotes a value. */
export class SettingsError extends Error {}

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const variablesSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  AUTH_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  SMS_DAILY_LIMIT: createIntegerSchema(1, 10_000_000).default(2000),
});

export function parseProcessSettings(env: Record<string, string | undefined>): ProcessSettings {
  const nonEmptyEnv = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const variables = variablesSchema.safeParse(nonEmptyEnv);
  const smsGateway = smsSettingsSchema.safeParse(nonEmptyEnv);
  if (!variables.success || !smsGateway.success) {
    const issues = [variables, smsGateway].flatMap(({ error }) => error?.issues ?? []);
    const descriptions = issues.map(({ path, message }) => [...path, message].join(' '));
    throw new SettingsError(['Invalid settings:', ...descriptions].join('\n  '));
  }
  return {
    databaseUrl: variables.data.DATABASE_URL,
    host: variables.data.HOST,
    port: variables.data.PORT,
    server: {
      authSecret: variables.data.AUTH_SECRET,
      trustedProxyCount: variables.data.TRUSTED_PROXY_COUNT,
      dailySmsLimit: variables.data.SMS_DAILY_LIMIT,
    },
    smsGateway: smsGateway.data,
  };
}
