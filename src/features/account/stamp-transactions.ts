import type { Stamp } from '@core/api/stamp';
import type { NetworkId } from '@core/networks';
import { makeStamp } from '@core/stamp';

import { deviceKey } from '@/integrations/device-key';

interface Approval {
  readonly address: string;
  readonly networkId: NetworkId;
  readonly transactions: readonly string[];
  /** The trade's `signing.expiresAt`. */
  readonly expiresAt: string;
}

/** Lets the provider sign exactly these bytes. Call it only once they are checked and the user has said Sign. */
export async function stampTransactions({ expiresAt, ...subject }: Approval): Promise<Stamp> {
  return makeStamp(deviceKey(), { purpose: 'sign', ...subject }, expiresAt);
}
