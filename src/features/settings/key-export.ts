import type { ExportRequest } from '@core/api/account';
import type { ProviderExport } from '@core/api/provider-protocol';
import { exportLink } from '@core/provider-links';
import { makeStamp, sha256Hex } from '@core/stamp';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import { confirmPresence } from '@/features/account';
import { api } from '@/integrations/api';
import { deviceKey } from '@/integrations/device-key';
import { serverNow } from '@/integrations/server-clock';

const STAMP_LIFETIME_MS = 60_000;

export interface ExportPass {
  /** Holds the secret, so it is never stored or sent to the server. */
  readonly link: string;
  readonly expiresAt: string;
}

/** Only the secret's hash passes through the server, so nothing that it relays can open the page. */
export async function prepareExport(code: string, address: string, pageOrigin: string): Promise<ExportPass> {
  if ((await confirmPresence('Export your private keys')) === 'declined') {
    throw new Error('Unlock your device to export your keys.');
  }
  const secret = bytesToHex(randomBytes(32));
  const secretHash = sha256Hex(secret);
  const stampExpiry = new Date(serverNow() + STAMP_LIFETIME_MS).toISOString();
  const stamp = makeStamp(deviceKey(), { purpose: 'export', address, pageOrigin, secretHash }, stampExpiry);
  const request: ExportRequest = { code, secretHash, stamp };
  const { expiresAt } = await api.post<ProviderExport>('/me/exports', request);
  return { link: exportLink(pageOrigin, secret), expiresAt };
}
