import { type Hex, size } from 'viem';

import type { Caller } from './anvil';
import type { GasPrices } from './samples';

/** What a rollup charges the sender for a transaction's bytes, on top of its gas. */
export async function dataFeeOf(call: Caller, prices: GasPrices, hash: Hex): Promise<bigint> {
  return BigInt(size(await call<Hex>('eth_getRawTransactionByHash', hash))) * prices.dataFeePerByte;
}
