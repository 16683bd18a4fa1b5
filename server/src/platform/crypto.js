import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = { algorithm: 'aes-256-gcm', keyBytes: 32, nonceBytes: 12, authTagBytes: 16 };

export function createRandomToken(byteCount = 32) {
  return randomBytes(byteCount).toString('base64url');
}

/** Hashes a random token for storage. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** Returns a keyed hash of `values`, for signatures and for storing guessable values. */
export function signValues(config, ...values) {
  return createHmac('sha256', config.signingSecret)
    .update(JSON.stringify(values))
    .digest('base64url');
}

function deriveEncryptionKey(config) {
  return hkdfSync('sha256', config.signingSecret, '', 'storedSecret', CIPHER.keyBytes);
}

/** Encrypts a secret that the server must store and read back. */
export function encryptSecret(config, secret) {
  const nonce = randomBytes(CIPHER.nonceBytes);
  const cipher = createCipheriv(CIPHER.algorithm, deriveEncryptionKey(config), nonce);
  return Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]);
}

/** Throws unless `encryptSecret` returned `bytes` for the same `config.signingSecret`. */
export function decryptSecret(config, bytes) {
  const nonce = bytes.subarray(0, CIPHER.nonceBytes);
  const ciphertext = bytes.subarray(CIPHER.nonceBytes, -CIPHER.authTagBytes);
  const decipher = createDecipheriv(CIPHER.algorithm, deriveEncryptionKey(config), nonce);
  decipher.setAuthTag(bytes.subarray(-CIPHER.authTagBytes));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
