export const INVITE_TOKEN_BYTE_COUNT = 18;

/** A token is base64url text, which has four characters for three bytes. */
export const INVITE_TOKEN_LENGTH = (INVITE_TOKEN_BYTE_COUNT / 3) * 4;
