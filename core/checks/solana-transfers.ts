import { NETWORKS } from '../networks';
import { NATIVE } from '../token-id';
import { SOLANA_PROGRAMS, TOKEN_PROGRAMS } from '../venues/solana';
import { tokenAccountOf } from '../venues/solana-accounts';
import { ensure, integerAt, sameAddresses, type CallShape, type SolanaMessage } from './solana-message';

const SEND_SOL: CallShape = { programs: [SOLANA_PROGRAMS.system], tag: [2, 0, 0, 0], bytes: 12 };
const SEND_TOKENS: CallShape = { programs: TOKEN_PROGRAMS, tag: [12], bytes: 10 };

export interface Transfer {
  /** Names it in a message: "the app fee". */
  readonly label: string;
  readonly token: string;
  readonly amount: bigint;
  readonly from: string;
  readonly to: string;
  /** `to` may be the receiving token account itself. */
  readonly allowDirect?: boolean;
}

/** A mint belongs to one token program, and the chain refuses the account derived under the other. */
export function isHoldingOf(account: string | undefined, owner: string, mint: string): boolean {
  const programs = mint === NETWORKS.solana.usdc.address ? [SOLANA_PROGRAMS.token] : TOKEN_PROGRAMS;
  return programs.some((program) => account === tokenAccountOf(owner, mint, program));
}

/** Takes exactly this transfer from the message, and returns the account that receives it. */
export function takeTransfer(message: SolanaMessage, transfer: Transfer): string {
  const { label, token, amount, from, to, allowDirect } = transfer;
  const shape = token === NATIVE ? SEND_SOL : SEND_TOKENS;
  const { program, accounts, data } = message.require(shape, `pay ${label}`);
  ensure(integerAt(data, shape.tag.length) === amount, `The transaction pays another amount as ${label}.`);
  const elsewhere = `The transaction sends ${label} to another address.`;
  if (token === NATIVE) {
    ensure(sameAddresses(accounts, [from, to]), elsewhere);
    return to;
  }

  const [source, mint, destination = '', ...authorities] = accounts;
  ensure(mint === token, `The transaction pays ${label} in another token.`);
  ensure(
    source === tokenAccountOf(from, token, program) && sameAddresses(authorities, [from]),
    `The transaction pays ${label} from another account.`,
  );
  ensure(
    destination === tokenAccountOf(to, token, program) || (allowDirect && destination === to),
    elsewhere,
  );
  return destination;
}
