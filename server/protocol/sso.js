/** The deep link that ends a single sign-on. The server adds a `code` or an `error` parameter. */
export const SSO_REDIRECT_PATH = 'sso';
export const SSO_REDIRECT_URL = `rotunda://${SSO_REDIRECT_PATH}`;

/** Text for the user, by the value of the `error` parameter. */
export const SSO_ERROR_MESSAGES = {
  access_denied: "Sign-in was cancelled, or your organisation didn't allow it.",
  expired: 'That sign-in took too long. Please try again.',
  email_unverified: "Your organisation hasn't verified your email address. Ask your IT team.",
  wrong_domain: "That account isn't one of your organisation's. Sign in with your work account.",
  provider_failed: "Your organisation's sign-in isn't working right now. Try again in a moment.",
};
