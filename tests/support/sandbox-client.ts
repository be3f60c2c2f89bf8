import { randomBytes } from 'node:crypto';

import { callApi } from '@sandbox/api-call';
import { createTrader } from '@sandbox/trader';
import { newestCode, signUp, type SignUpDetails } from '@sandbox/users';

import { apiClient } from './api-client';
import { connectSocket } from './socket-client';

export const uniqueHandle = (stem = 'user') => `${stem}_${randomBytes(4).toString('hex')}`;

/** Drives a running sandbox from outside, through its controls and its public API. */
export function sandboxClient(url: string) {
  const fund = (address: string, tokenId: string, amount: string) =>
    callApi<{ txHash: string }>(`${url}/sandbox/fund`, 'POST', { address, tokenId, amount });
  const api = apiClient(url);
  return {
    url,
    api,
    fund,
    info: () => callApi<any>(`${url}/sandbox/info`, 'GET'),
    movePrice: (tokenId: string, percent: number) =>
      callApi(`${url}/sandbox/price`, 'POST', { tokenId, percent }),
    codeFor: (email: string) => newestCode({ baseUrl: url }, email),
    async token(network: string, symbol: string) {
      const { body } = await api.get(`/tokens?network=${network}`);
      return body.items.find((token: { symbol: string }) => token.symbol === symbol);
    },
    /** Signs a user up through the API, keeping their device's key. */
    async createUser(details: Partial<SignUpDetails> = {}) {
      const user = await signUp({ baseUrl: url }, { handle: uniqueHandle(), ...details });
      return {
        ...user,
        api: apiClient(url, user.sessionToken),
        trader: createTrader(url, user),
        connect: () => connectSocket(url, user.sessionToken),
        fund: (tokenId: string, amount: string) =>
          fund(tokenId.startsWith('solana:') ? user.wallets.solana : user.wallets.evm, tokenId, amount),
      };
    },
  };
}
