const RETRY_OPTIONS = { retryLimit: 6, retryDelay: 60, retryBackoff: true };

/**
 * Defines a queue whose jobs each send one email.
 *
 * @param {(data: object) => Promise<import('nodemailer').SendMailOptions | null>} composeMessage
 *   Loads the current rows for the job's ids. Returns null when the email is obsolete.
 */
export function defineEmailJob({ jobs, mailer }, queueName, composeMessage) {
  async function sendEmail(data) {
    const message = await composeMessage(data);
    if (!message) return;
    try {
      await mailer.sendMail(message);
    } catch ({ code, responseCode }) {
      // The queue stores a job's error, and an SMTP error names the recipient.
      throw new Error(`SMTP delivery failed with code ${code} and responseCode ${responseCode}`);
    }
  }
  jobs.define(queueName, sendEmail, RETRY_OPTIONS);
}
