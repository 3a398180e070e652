import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import express from 'express';
import * as v from 'valibot';

const PORTAL_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const MIN_SECRET_LENGTH = 32;

/** Its message has one line for each refused setting, and never a setting's value. */
export class ConfigError extends Error {
  constructor(problems) {
    super(problems.join('\n'));
    this.name = 'ConfigError';
  }
}

function isPublicOrigin(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, origin, href } = new URL(text);
  const isLoopback = protocol === 'http:' && LOOPBACK_HOST_PATTERN.test(hostname);
  return (protocol === 'https:' || isLoopback) && href === `${origin}/`;
}

// Express reads `true` as "trust every hop", which would let a client choose its own address.
function parseTrustProxy(text) {
  if (text === 'true' || text === 'false') return Number(text === 'true');
  return /^\d+$/.test(text) ? Number(text) : text;
}

function isAcceptedByExpress(trustProxy) {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
}

const settingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
    AUTH_SECRET: v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    ),
    PUBLIC_URL: v.pipe(
      v.string(),
      v.check(isPublicOrigin, 'must be an https:// URL with no path (http:// only for loopback)'),
    ),
    SMTP_URL: v.pipe(
      v.string(),
      v.check(
        (url) => /^smtps?:\/\/./.test(url) && URL.canParse(url),
        'must be an smtp:// or smtps:// URL',
      ),
    ),
    MAIL_FROM: v.pipe(v.string(), v.regex(/\S@\S/, 'must hold an e-mail address')),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.check((port) => /^\d+$/.test(port) && port <= 65_535, 'must be a number from 0 to 65535'),
      v.transform(Number),
    ),
    HOST: v.optional(v.string()),
    TRUST_PROXY: v.pipe(
      v.optional(v.string(), '0'),
      v.transform(parseTrustProxy),
      v.check(isAcceptedByExpress, 'must be a number of proxies or a list of their addresses'),
    ),
    TLS_CERT: v.optional(v.string()),
    TLS_KEY: v.optional(v.string()),
    CHROMIUM_PATH: v.optional(v.string()),
  },
  'is required',
);

function readTlsFiles({ TLS_CERT, TLS_KEY }) {
  if (!TLS_CERT && !TLS_KEY) return undefined;
  if (!TLS_CERT || !TLS_KEY) throw new ConfigError(['TLS_CERT and TLS_KEY must be set together']);
  try {
    const tls = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new ConfigError([
      `TLS_CERT and TLS_KEY must be the paths of a PEM certificate and its key (${error.code})`,
    ]);
  }
}

/** Returns the server's configuration from environment variables, or throws a ConfigError. */
export function readConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { issues, output: settings } = v.safeParse(
    settingsSchema,
    Object.fromEntries(nonEmptyEntries),
  );
  if (issues)
    throw new ConfigError(issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`));

  const { origin, protocol, hostname } = new URL(settings.PUBLIC_URL);
  const loopbackAddress = hostname === '[::1]' ? '::1' : '127.0.0.1';
  return {
    databaseUrl: settings.DATABASE_URL,
    authSecret: settings.AUTH_SECRET,
    publicUrl: origin,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    port: settings.PORT,
    // Undefined listens on every interface; plain HTTP stays on this machine.
    host: settings.HOST ?? (protocol === 'http:' ? loopbackAddress : undefined),
    trustProxy: settings.TRUST_PROXY,
    tls: readTlsFiles(settings),
    chromiumPath: settings.CHROMIUM_PATH,
    portalDirectory: PORTAL_DIRECTORY,
  };
}
