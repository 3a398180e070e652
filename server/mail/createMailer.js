import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** Returns a nodemailer transport. nodemailer reads its options from the URL's query. */
export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  for (const option of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  return nodemailer.createTransport(url.href, { from: mailFrom });
}
