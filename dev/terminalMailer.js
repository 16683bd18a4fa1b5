/** Prints each email's subject, which for a sign-in email starts with the code. */
export const terminalMailer = {
  async sendMail({ to, subject }) {
    console.log(`\nEmail to ${to}: ${subject}\n`);
  },
};
