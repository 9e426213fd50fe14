import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { isLoopbackHost } from './infrastructure/network.js';

const KEY_LENGTH = 32;
const KEY_MESSAGE = 'must be 32 random bytes in base64, as `openssl rand -base64 32` prints';

// 32 random bytes have about 30 distinct values and are never all printable ASCII in practice.
const isRandomKey = (key) =>
  key.length === KEY_LENGTH && new Set(key).size >= 16 && key.some((byte) => byte > 0x7e);

const createIntegerSchema = (min, max) => {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const fileContentSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath);
  } catch (error) {
    context.addIssue(`names a file that cannot be read (${error.code}): ${filePath}`);
    return z.NEVER;
  }
});

function isTlsKeyPairValid({ TLS_CERTIFICATE_FILE: cert, TLS_KEY_FILE: key }) {
  try {
    return !cert || !key || new X509Certificate(cert).checkPrivateKey(createPrivateKey(key));
  } catch {
    return false;
  }
}

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://user:password@host:5432/database'),
});

const settingsSchema = databaseSettingsSchema
  .extend({
    DATABASE_POOL_SIZE: createIntegerSchema(2, 500).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    FILE_STORAGE_DIRECTORY: z.string(),
    FILE_ENCRYPTION_KEY: z
      .base64(KEY_MESSAGE)
      .transform((text) => Buffer.from(text, 'base64'))
      .refine(isRandomKey, KEY_MESSAGE),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must have the form smtps://user:password@host',
    }),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must be an address such as Seedleaf <hello@example.com>'),
    TLS_CERTIFICATE_FILE: fileContentSchema.optional(),
    TLS_KEY_FILE: fileContentSchema.optional(),
    TLS_PROXY_ADDRESSES: listSchema
      .refine(
        (items) => items.every((item) => ipaddr.isValid(item) || ipaddr.isValidCIDR(item)),
        'must be IP addresses or CIDR ranges, separated by commas',
      )
      .optional(),
    CORS_ORIGINS: listSchema.optional(),
    RUN_JOBS: z.stringbool('must be true or false').default(true),
    OCR_MODEL_DIRECTORY: z.string().optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
  })
  .refine((settings) => !settings.TLS_CERTIFICATE_FILE === !settings.TLS_KEY_FILE, {
    path: ['TLS_CERTIFICATE_FILE'],
    error: 'and TLS_KEY_FILE must be set together',
  })
  .refine(isTlsKeyPairValid, {
    path: ['TLS_CERTIFICATE_FILE'],
    error: 'and TLS_KEY_FILE must hold a certificate and its unencrypted private key, in PEM',
  })
  .refine(
    ({ HOST, TLS_KEY_FILE, TLS_PROXY_ADDRESSES }) =>
      TLS_KEY_FILE || TLS_PROXY_ADDRESSES || isLoopbackHost(HOST),
    {
      path: ['HOST'],
      error:
        'must be a loopback address unless traffic is encrypted: set TLS_CERTIFICATE_FILE and ' +
        'TLS_KEY_FILE, or TLS_PROXY_ADDRESSES',
    },
  );

function parseSettings(schema, environment) {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(entries), {
    error: () => 'must be set',
  });
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'));
}

export function readDatabaseUrl(environment) {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}

/** Throws an Error with one line for each missing or weak setting in `environment`. */
export function readConfig(environment) {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    files: {
      directory: settings.FILE_STORAGE_DIRECTORY,
      encryptionKey: settings.FILE_ENCRYPTION_KEY,
    },
    mail: { smtpUrl: settings.SMTP_URL, mailFrom: settings.MAIL_FROM },
    tls: settings.TLS_KEY_FILE && {
      cert: settings.TLS_CERTIFICATE_FILE,
      key: settings.TLS_KEY_FILE,
    },
    proxyAddresses: settings.TLS_PROXY_ADDRESSES,
    corsOrigins: settings.CORS_ORIGINS,
    runsJobs: settings.RUN_JOBS,
    ocrModelDirectory: settings.OCR_MODEL_DIRECTORY,
    logLevel: settings.LOG_LEVEL,
  };
}
