import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;
const SMTP_IDLE_TIMEOUT_MS = 30_000;

/**
 * @typedef {{ sendMail: (message: import('nodemailer').SendMailOptions) => Promise<unknown> }} Mailer
 * @returns {Mailer}
 */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_IDLE_TIMEOUT_MS,
    },
    { from: mailFrom, disableFileAccess: true, disableUrlAccess: true },
  );
}
