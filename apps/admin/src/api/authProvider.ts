import type { AuthResult, AuthVerification } from '@traccia/domain/accounts';
import type { Operator } from '@traccia/domain/operators';
import type { AuthProvider } from 'react-admin';
import { sendRequest, TOKEN_KEY } from './sendRequest';

async function signOut(): Promise<void> {
  if (!localStorage.getItem(TOKEN_KEY)) return;
  // The browser forgets the token even when the server cannot be told to revoke it.
  await Promise.allSettled([sendRequest('POST', '/auth/sign-out')]);
  localStorage.removeItem(TOKEN_KEY);
}

export const authProvider: AuthProvider = {
  async login(verification: AuthVerification) {
    const { token } = await sendRequest<AuthResult>('POST', '/auth/verify', verification);
    localStorage.setItem(TOKEN_KEY, token);
    try {
      await sendRequest('GET', '/operator/me');
    } catch (error) {
      await signOut();
      throw error;
    }
  },

  logout: signOut,

  async checkAuth() {
    // `message: false` opens the sign-in page without a notification.
    if (!localStorage.getItem(TOKEN_KEY)) throw Object.assign(new Error(), { message: false });
  },

  async checkError(error: { status?: number }) {
    if (error.status === 401 || error.status === 403) throw error;
  },

  async getIdentity() {
    const { username, serverTime } = await sendRequest<Operator>('GET', '/operator/me');
    return { id: username, fullName: username, clockOffsetMs: Date.parse(serverTime) - Date.now() };
  },
};
