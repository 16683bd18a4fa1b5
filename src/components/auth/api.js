import { apiClient } from '../../data/apiClient.js';

export async function sendSignInCode(email) {
  await apiClient.post('/auth/code', { email });
}

/** @returns {Promise<import('../../data/apiTypes').components['schemas']['SignInResult']>} */
export async function verifySignInCode(email, code) {
  const response = await apiClient.post('/auth/verify', { email, code });
  return response.data;
}
