import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import proxyAddress from 'proxy-addr';
import { z } from 'zod';

import { formatIssue } from './format-issue';

const MAX_PORT = 65_535;
const DEFAULT_HTTP_PORT = 8787;
const DEFAULT_SMTP_PORT = 587;

type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

function splitList(value: string): string[] {
  return value.split(',').map((item) => item.trim());
}

function parseTrustedProxies(value: string): string[] {
  if (value === 'none') return [];
  const proxies = splitList(value);
  // proxy-addr would read a hop count such as 1 as the address 0.0.0.1.
  if (proxies.some((proxy) => /^\d+$/.test(proxy))) {
    throw new TypeError(`trusted proxies must be addresses, received ${value}`);
  }
  proxyAddress.compile(proxies);
  return proxies;
}

function readCertificates(paths: string): Buffer[] {
  return splitList(paths).map((path) => new X509Certificate(readFileSync(path)).raw);
}

function readServiceAccountKey(path: string) {
  const key = z
    .object({ client_email: z.email(), private_key: z.string() })
    .parse(JSON.parse(readFileSync(path, 'utf8')));
  createPrivateKey(key.private_key);
  return key;
}

/** Reports `requirement` when `parse` throws, because the thrown message may quote a key file. */
function createParsedSchema<Value>(parse: (value: string) => Value, requirement: string) {
  return z.string().transform((value, context) => {
    try {
      return parse(value);
    } catch {
      context.addIssue(`must be ${requirement}, received ${value}`);
      return z.NEVER;
    }
  });
}

const portSchema = z.coerce.number().int().min(0).max(MAX_PORT);
const hostSchema = z.union([z.hostname(), z.ipv6()]);
const applicationIdSchema = z
  .string()
  .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be an identifier such as com.example.app');

const addressSchema = z.object({
  HOST: hostSchema.default('127.0.0.1'),
  PORT: portSchema.default(DEFAULT_HTTP_PORT),
});

const configSchema = addressSchema.extend({
  // No default is right for every deployment: too few proxies puts all clients under one limit,
  // and too many lets a client choose its address.
  TRUSTED_PROXIES: createParsedSchema(
    parseTrustedProxies,
    '"none" or a comma-separated list of addresses and subnets',
  ),
  APPLE_BUNDLE_ID: applicationIdSchema,
  APPLE_APP_ID: z.string().regex(/^\d+$/, 'must be a number').transform(Number),
  APPLE_ROOT_CERTIFICATE_PATHS: createParsedSchema(
    readCertificates,
    'comma-separated paths of readable X.509 certificates',
  ),
  GOOGLE_PACKAGE_NAME: applicationIdSchema,
  GOOGLE_SERVICE_ACCOUNT_KEY_PATH: createParsedSchema(
    readServiceAccountKey,
    'the path of a readable JSON file with a valid client_email and private_key',
  ),
  SMTP_HOST: hostSchema,
  SMTP_PORT: portSchema.min(1).default(DEFAULT_SMTP_PORT),
  SMTP_USER: z.string(),
  SMTP_PASSWORD: z.string(),
  FEEDBACK_FROM: z.email(),
  FEEDBACK_TO: z.email(),
});

/** Throws a `ConfigError` that names every missing or invalid variable. Empty counts as missing. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (error) {
    throw new ConfigError(
      ['Invalid configuration:', ...error.issues.map(formatIssue)].join('\n  '),
    );
  }
  return data;
}

export function loadListenAddress(environment: Environment) {
  const { HOST, PORT } = parseEnvironment(addressSchema, environment);
  return { host: HOST, port: PORT };
}

export function loadConfig(environment: Environment) {
  const values = parseEnvironment(configSchema, environment);
  return {
    address: loadListenAddress(environment),
    trustedProxies: values.TRUSTED_PROXIES,
    apple: {
      bundleId: values.APPLE_BUNDLE_ID,
      appAppleId: values.APPLE_APP_ID,
      rootCertificates: values.APPLE_ROOT_CERTIFICATE_PATHS,
    },
    google: {
      packageName: values.GOOGLE_PACKAGE_NAME,
      serviceAccountKey: values.GOOGLE_SERVICE_ACCOUNT_KEY_PATH,
    },
    smtp: {
      host: values.SMTP_HOST,
      port: values.SMTP_PORT,
      auth: { user: values.SMTP_USER, pass: values.SMTP_PASSWORD },
      from: values.FEEDBACK_FROM,
      to: values.FEEDBACK_TO,
    },
  };
}
