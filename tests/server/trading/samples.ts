/** The sandbox's sample tokens by the part they play. */
export const SAMPLES = {
  solana: { deep: 'JUP', other: 'RAY', twoHops: 'BONK', thin: 'THIN', stock: 'AAPLx' },
  ethereum: { deep: 'WBTC', other: 'LINK', twoHops: 'PEPE', thin: 'FLOKI', stock: 'ACMEx' },
  base: { deep: 'cbBTC', other: 'AERO', twoHops: 'DEGEN', thin: 'TOSHI', stock: 'ACMEx' },
  bnb: { deep: 'DOGE', other: 'CAKE', twoHops: 'TWT', thin: 'FLOKI', stock: 'ACMEx' },
};

/** One network of each chain family. */
export const FAMILIES = ['base', 'solana'] as const;

export const FUNDED = { USDC: '1000', native: '1' };
export const MINUTE = 60_000;
