import nodemailer from 'nodemailer';
import { isLoopbackHost } from './network.js';

/** Sends plain-text mail through `smtpUrl`. A server on another machine must offer TLS. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // A local relay typically offers STARTTLS with a self-signed certificate.
  if (isLoopbackHost(url.hostname)) url.searchParams.set('tls.rejectUnauthorized', 'false');
  else url.searchParams.set('requireTLS', 'true');
  // The default of 10 minutes would outlast the mail job's expiry.
  url.searchParams.set('socketTimeout', '30000');
  const transport = nodemailer.createTransport(url.href);
  return {
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
}
