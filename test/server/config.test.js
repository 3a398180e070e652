import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../server/config.js';

const SETTINGS = {
  DATABASE_URL: 'postgres://qistwar@db.example.test/qistwar',
  AUTH_SECRET: '0123456789abcdef0123456789abcdef',
  PUBLIC_URL: 'https://qistwar.example.test/',
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'Qistwar <qistwar@example.test>',
};

const readWith = (overrides) => readConfig({ ...SETTINGS, ...overrides });

test('every missing setting is named', () => {
  const message = Object.keys(SETTINGS)
    .map((name) => `${name} is required`)
    .join('\n');
  assert.throws(() => readConfig({ AUTH_SECRET: ' ' }), { message });
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://db.example.test'],
  ['AUTH_SECRET', 'a'.repeat(31)],
  ['PUBLIC_URL', 'http://qistwar.example.test'],
  ['PUBLIC_URL', 'http://localhost.example.test'],
  ['PUBLIC_URL', 'https://example.test/qistwar'],
  ['PUBLIC_URL', 'qistwar.example.test'],
  ['SMTP_URL', 'mail.example.test:25'],
  ['MAIL_FROM', 'Qistwar'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'everyone'],
  ['TLS_CERT', 'certificate.pem'],
]) {
  test(`${name}=${value} is refused by name, without its value`, () => {
    assert.throws(
      () => readWith({ [name]: value }),
      ({ message }) => message.startsWith(name) && !message.includes(value),
    );
  });
}

test('TLS files that do not exist are refused by name', () => {
  assert.throws(
    () => readWith({ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.key' }),
    /TLS_CERT.*ENOENT/,
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  assert.equal(readWith().publicUrl, 'https://qistwar.example.test');
});

test('plain HTTP listens on loopback only', () => {
  assert.equal(readWith({ PUBLIC_URL: 'http://localhost:3000' }).host, '127.0.0.1');
});

test('TRUST_PROXY=true trusts one proxy, not every hop', () => {
  assert.equal(readWith({ TRUST_PROXY: 'true' }).trustProxy, 1);
});
