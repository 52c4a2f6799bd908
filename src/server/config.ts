import { describeValidationError, emailSchema } from '@reliefmark/domain';
import express from 'express';
import * as z from 'zod';

/** An operator-correctable failure; the entry points print its message without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

const KEY_LENGTH_BYTES = 32;
const KEY_REQUIREMENT = `must be ${KEY_LENGTH_BYTES} bytes in base64`;

const keySchema = z
  .base64(KEY_REQUIREMENT)
  .transform(text => Buffer.from(text, 'base64'))
  .refine(key => key.length === KEY_LENGTH_BYTES, KEY_REQUIREMENT);

const listSchema = z.string('must be a comma-separated list').transform(text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

/** Express accepts a hop count, a boolean, or a list of addresses and subnet names. */
function parseTrustProxy(text: string): string | number | boolean {
  if (/^\d+$/.test(text)) return Number(text);
  return text === 'true' || text === 'false' ? text === 'true' : text;
}

function isValidTrustProxy(value: unknown): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: 'must be a mysql:// URL', abort: true })
    .refine(url => new URL(url).pathname.length > 1, 'must name a database'),
});

const environmentSchema = databaseEnvironmentSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string('must be a sender address').includes('@'),
    JWT_SECRET: z.string('must have at least 32 characters').min(32),
    DATA_ENCRYPTION_KEY: keySchema,
    PREVIOUS_DATA_ENCRYPTION_KEY: keySchema.optional(),
    PLATFORM_ADMIN_EMAILS: listSchema.pipe(z.array(emailSchema).min(1)),
    TRUST_PROXY: z
      .string()
      .default('loopback')
      .transform(parseTrustProxy)
      .refine(isValidTrustProxy, 'must be a hop count, or a list of addresses and subnets'),
    IOS_APP_ID: z
      .string()
      .regex(/^\w+\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().default('org.reliefmark.app'),
    ANDROID_CERT_SHA256: listSchema
      .pipe(
        z.array(
          z
            .string()
            .toUpperCase()
            .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 colon-separated hex bytes'),
        ),
      )
      .default([]),
  })
  .transform(environment => ({
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    publicUrl: new URL(environment.PUBLIC_URL),
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    jwtSecret: environment.JWT_SECRET,
    masterKey: environment.DATA_ENCRYPTION_KEY,
    previousMasterKey: environment.PREVIOUS_DATA_ENCRYPTION_KEY,
    platformAdminEmails: environment.PLATFORM_ADMIN_EMAILS,
    trustProxy: environment.TRUST_PROXY,
    iosAppId: environment.IOS_APP_ID,
    androidPackageName: environment.ANDROID_PACKAGE_NAME,
    androidCertFingerprints: environment.ANDROID_CERT_SHA256,
  }));

export type ServerConfig = z.infer<typeof environmentSchema>;

/** Values are trimmed, and an empty one is unset. The error names variables, never values. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (result.success) return result.data;
  const problems = Object.entries(describeValidationError(result.error)).map(
    ([name, message]) => `${name}: ${message}`,
  );
  throw new StartupError(`Invalid configuration. ${problems.join('; ')}`);
}

export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(environmentSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
