/** The only programs, besides the venues, that a transaction of ours may call. */
export const SOLANA_PROGRAMS = {
  system: '11111111111111111111111111111111',
  computeBudget: 'ComputeBudget111111111111111111111111111111',
  token: 'TokenkegQfeZyiNwAJbNbGKPFXCWuBvf9Ss623VQ5DA',
  token2022: 'TokenzQdBNbLqP5VEhdkAS6EPFLC1PHnBqCXEpPxuEb',
  associatedToken: 'ATokenGPvbdGVxr1b2hvZbsiqW5xWH25efTNsLJA8knL',
} as const;

export const TOKEN_PROGRAMS: readonly string[] = [SOLANA_PROGRAMS.token, SOLANA_PROGRAMS.token2022];

export interface SolanaVenue {
  readonly name: string;
  readonly program: string;
  /** The program's own address that owns every pool's vaults. */
  readonly authority: string;
  /** What the swap instruction starts with. The amount and the minimum follow, as u64s. */
  readonly swapTag: readonly number[];
  /** The swap instruction's accounts: how many, and where the user's own are. */
  readonly accounts: {
    readonly count: number;
    readonly user: number;
    readonly source: number;
    readonly destination: number;
  };
  readonly slippageError: number;
  /** A token program's own error passes through a venue; some venues check the balance first. */
  readonly fundsErrors: readonly number[];
}

export const SOLANA_VENUES = {
  cpmm: {
    name: 'Raydium CPMM',
    program: 'CPMMoo8L3F4NbTegBCKVNunggL7H1ZpdTHKxQB5qKP1C',
    authority: 'GpMZbSM2GgvTKHJirzeGfMFoaZ8UR2X7F4v8vHTvxFbL',
    swapTag: [0x8f, 0xbe, 0x5a, 0xda, 0xc4, 0x1e, 0x33, 0xde],
    accounts: { count: 13, user: 0, source: 4, destination: 5 },
    slippageError: 6005,
    fundsErrors: [1],
  },
  ammV4: {
    name: 'Raydium AMM v4',
    program: '675kPX9MHTjS2zt1qfr1NYHuzeLXfQM9H24wFSUt1Mp8',
    authority: '5Q544fKrFoe6tsEbD7S8EmxGTJYAKtTVhAW5Q5pge4j1',
    swapTag: [16],
    accounts: { count: 8, user: 7, source: 5, destination: 6 },
    slippageError: 30,
    fundsErrors: [1, 40],
  },
} as const satisfies Record<string, SolanaVenue>;

export type SolanaVenueId = keyof typeof SOLANA_VENUES;

/** The deep SOL/USDC pool, on AMM v4. No rule derives a v4 pool's address. */
export const SOL_USDC_POOL = '58oQChx4yWmvKdwLLZzBi4ChoCc2fqCUWBkwMihLYQo2';

export function venueOfProgram(program: string): SolanaVenue | undefined {
  return Object.values(SOLANA_VENUES).find((venue) => venue.program === program);
}
