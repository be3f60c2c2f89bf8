import type { Address } from 'viem';

import type { NetworkId } from '../networks';

export type EvmNetworkId = Exclude<NetworkId, 'solana'>;

/** An exchange with Uniswap V3's pools, SwapRouter02 and QuoterV2. */
export interface EvmVenue {
  readonly name: string;
  readonly factory: Address;
  readonly router: Address;
  readonly quoter: Address;
  /** Pool fees, per million. */
  readonly feeTiers: readonly number[];
}

const UNISWAP_V3 = { name: 'Uniswap V3', feeTiers: [100, 500, 3_000, 10_000] } as const;

/** Built into the app, so that no server can have it sign for another router. */
export const EVM_VENUES: Readonly<Record<EvmNetworkId, EvmVenue>> = {
  ethereum: {
    ...UNISWAP_V3,
    factory: '0x1F98431c8aD98523631AE4a59f267346ea31F984',
    router: '0x68b3465833fb72A70ecDF485E0e4C7bD8665Fc45',
    quoter: '0x61fFE014bA17989E743c5F6cB21bF9697530B21e',
  },
  base: {
    ...UNISWAP_V3,
    factory: '0x33128a8fC17869897dcE68Ed026d694621f6FDfD',
    router: '0x2626664c2603336E57B271c5C0b26F421741e481',
    quoter: '0x3d4e44Eb1374240CE5F1B871ab261CD16335B76a',
  },
  bnb: {
    ...UNISWAP_V3,
    factory: '0xdB1d10011AD0Ff90774D0C6Bb92e5C5c8b4461F7',
    router: '0xB971eF87ede563556b2ED4b1C0b0019111Dd85d2',
    quoter: '0x78D78E420Da98ad378D7799bE8f4AF69033EB077',
  },
};

export const MULTICALL3: Address = '0xcA11bde05977b3631167028862bE2a173976CA11';

/** Rollups that charge for posting each transaction to Ethereum, and the contract that prices it. */
export const DATA_FEE_ORACLES: Readonly<Partial<Record<EvmNetworkId, Address>>> = {
  base: '0x420000000000000000000000000000000000000F',
};
