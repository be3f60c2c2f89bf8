import { base58 } from '@scure/base';
import { isAddress } from '@solana/kit';

import { asciiBytes, derivedAddress } from '@core/venues/solana-accounts';

import type { InspectedToken } from '../chain';
import { ChainRefusal } from '../refusal';
import { readMint, type Account, type Mint } from './accounts';
import type { Adapter } from './adapter';
import { WRAPPED_SOL } from './instructions';
import { DERIVED_TIERS, derivedPools, poolsOf } from './listings';
import { accountsAt } from './queries';

/** Adding a token looks through more of the CPMM's fee tiers than a quote does, and pins what it finds. */
const SEARCHED_TIERS = 16;

/** Token-2022 extensions, by type, under which a holder may not get or keep what a quote says. */
const REFUSED_EXTENSIONS: ReadonlyMap<number, string> = new Map([
  [1, 'charges a transfer fee'],
  [9, 'cannot be transferred'],
  [10, 'bears interest, so its amounts would be shown wrongly'],
  [12, "has a permanent delegate, who can take anyone's tokens"],
  [14, 'has a transfer hook'],
  [25, 'scales its amounts, so they would be shown wrongly'],
  [26, 'can be paused by its issuer'],
]);
const DEFAULT_STATE = { extension: 6, frozen: 2 } as const;
/** Token-2022 keeps gaining extensions, and one that nobody has read could do anything. */
const LAST_KNOWN_EXTENSION = 28;

/** Both kinds of metadata hold two addresses, then the name and the symbol. Metaplex's starts with a tag. */
const EMBEDDED_METADATA = { extension: 19, nameAt: 64 } as const;
const METAPLEX = { program: 'metaqbxxUerdq28cj1RbAWkYQm3ybzjb6a8bt518x1s', nameAt: 65 } as const;

function refuse(message: string): never {
  throw new ChainRefusal('unsupported_token', message);
}

/** Why the token cannot be traded safely, to follow "This token". */
export function hazardOf({ extensions }: Mint): string | null {
  if (extensions.get(DEFAULT_STATE.extension)?.[0] === DEFAULT_STATE.frozen)
    return 'freezes every new account';
  for (const [type, reason] of REFUSED_EXTENSIONS) if (extensions.has(type)) return reason;
  const unknown = [...extensions.keys()].find((type) => type > LAST_KNOWN_EXTENSION);
  return unknown === undefined ? null : `uses Token-2022 extension ${unknown}, which this app does not know`;
}

function readNames(mint: Mint, metaplex: Account | undefined): Pick<InspectedToken, 'name' | 'symbol'> {
  let rest =
    mint.extensions.get(EMBEDDED_METADATA.extension)?.subarray(EMBEDDED_METADATA.nameAt) ??
    (metaplex?.program === METAPLEX.program ? metaplex.data.subarray(METAPLEX.nameAt) : Buffer.alloc(0));
  const nextText = (): string | null => {
    const end = rest.length < 4 ? 0 : 4 + rest.readUInt32LE(0);
    const text = rest.toString('utf8', 4, end).replaceAll('\0', '').trim();
    rest = rest.subarray(end);
    return text || null;
  };
  return { name: nextText(), symbol: nextText() };
}

export async function inspectToken(
  { rpc }: Adapter,
  contractAddress: string,
  pinned: readonly string[],
): Promise<InspectedToken> {
  const malformed = [contractAddress, ...pinned].find((text): boolean => !isAddress(text));
  if (malformed !== undefined) refuse(`"${malformed}" is not a Solana address.`);
  if (contractAddress === WRAPPED_SOL.mint) refuse('Wrapped SOL is traded as SOL, which is always listed.');

  const candidates = [...pinned, ...derivedPools(contractAddress, SEARCHED_TIERS)];
  const metadataSeeds = [
    asciiBytes('metadata'),
    base58.decode(METAPLEX.program),
    base58.decode(contractAddress),
  ];
  const metadata = derivedAddress(METAPLEX.program, metadataSeeds).address;
  const [accounts] = await rpc.ask(accountsAt([contractAddress, metadata, ...candidates]));

  const mint = readMint(accounts.get(contractAddress));
  if (!mint) refuse(`${contractAddress} is not a token's mint on Solana.`);
  const hazard = hazardOf(mint);
  if (hazard) refuse(`This token ${hazard}.`);

  const found = poolsOf(contractAddress, candidates, accounts).map((pool) => pool.address);
  const stray = pinned.find((address) => !found.includes(address));
  if (stray) refuse(`${stray} is not a Raydium CPMM or AMM v4 pool that pairs this token with SOL or USDC.`);
  if (found.length === 0) {
    throw new ChainRefusal(
      'no_route',
      'No Raydium CPMM pool pairs this token with SOL or USDC. If it has an AMM v4 pool, name that.',
    );
  }
  const derived = derivedPools(contractAddress, DERIVED_TIERS);
  return {
    contractAddress,
    decimals: mint.decimals,
    pools: found.filter((address) => !derived.includes(address)),
    ...readNames(mint, accounts.get(metadata)),
  };
}
