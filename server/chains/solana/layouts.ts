// Byte offsets within the accounts that quotes read. Where a pool has a field for each of its two tokens,
// the second follows the first.

export const CPMM_POOL = {
  size: 637,
  config: 8,
  vaults: 72,
  mints: 168,
  tokenPrograms: 232,
  observation: 296,
  bump: 328,
  status: 329,
  protocolOwed: 341,
  fundOwed: 357,
  openTime: 373,
  creatorSide: 389,
  creatorOn: 390,
  creatorOwed: 397,
} as const;

/** Rates are per million. */
export const CPMM_CONFIG = {
  size: 236,
  tradeRate: 12,
  protocolRate: 20,
  fundRate: 28,
  creatorRate: 108,
} as const;

export const AMM_V4_POOL = {
  size: 752,
  status: 0,
  bump: 8,
  feeNumerator: 176,
  feeDenominator: 184,
  owed: 192,
  openTime: 224,
  vaults: 336,
  mints: 400,
} as const;

export const TOKEN_ACCOUNT = { size: 165, mint: 0, owner: 32, amount: 64, state: 108 } as const;
export const MINT = { size: 82, decimals: 44 } as const;

/** Token-2022 pads mints to a token account's size, then says which it is, then lists extensions. */
export const EXTENDED = { kind: 165, extensions: 166, mintKind: 1, accountKind: 2 } as const;

export const CLOCK = { address: 'SysvarC1ock11111111111111111111111111111111', unixTime: 32 } as const;
