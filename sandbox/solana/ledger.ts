import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Address, Lamports, SignatureBytes } from '@solana/kit';
import { FailedTransactionMetadata, LiteSVM } from 'litesvm';

import { SOLANA_PROGRAMS, SOLANA_VENUES } from '@core/venues/solana';
import type { Account } from '@server/chains/solana/accounts';

import { ChainClock, type ClockState } from './clock';
import { genesisAccounts } from './genesis';
import { Journal } from './journal';
import programs from './programs/built.json';
import { parseTransaction, readResult, tokenBalances, type Parsed, type Receipt } from './receipts';

type StoredAccount = readonly [address: string, program: string, lamports: string, data: string];

interface JournalEntry {
  readonly clock: ClockState;
  readonly accounts: readonly StoredAccount[];
  readonly receipts: readonly (Receipt & { readonly passing?: true })[];
}

/** The journal is folded into one entry after this many, which bounds its size and the time to start. */
const ENTRIES_PER_FOLD = 500;
const CLOSED: Account = {
  program: SOLANA_PROGRAMS.system,
  lamports: 0n,
  data: Buffer.alloc(0),
  executable: false,
};

function isSame(before: Account = CLOSED, after: Account = CLOSED): boolean {
  return (
    before.lamports === after.lamports && before.program === after.program && before.data.equals(after.data)
  );
}

/** LiteSVM, with what a node adds around it: time, history, and a journal that every change reaches first. */
export class Ledger extends EventEmitter<{ landed: [Receipt] }> {
  readonly clock = new ChainClock();
  // LiteSVM knows one blockhash and forgets on restart, so age and duplicates are checked here.
  private readonly svm = new LiteSVM().withBlockhashCheck(false).withTransactionHistory(0n);
  private readonly accounts = new Map<string, StoredAccount>();
  private readonly receipts = new Map<string, JournalEntry['receipts'][number]>();
  private readonly byAddress = new Map<string, Receipt[]>();
  private readonly journal: Journal<JournalEntry>;
  private entries = 0;

  constructor(dataDir: string) {
    super();
    mkdirSync(dataDir, { recursive: true });
    this.svm.addProgram(SOLANA_VENUES.cpmm.program as Address, Buffer.from(programs.cpmm, 'base64'));
    this.svm.addProgram(SOLANA_VENUES.ammV4.program as Address, Buffer.from(programs.ammV4, 'base64'));
    this.journal = new Journal<JournalEntry>(join(dataDir, 'ledger'), (entry) => this.remember(entry));
    for (const [address, program, lamports, data] of this.accounts.values()) {
      this.load(address, {
        program,
        lamports: BigInt(lamports),
        data: Buffer.from(data, 'base64'),
        executable: false,
      });
    }
    if (this.entries === 0) this.write(genesisAccounts(this.rentFor));
    this.tick();
  }

  readonly rentFor = (bytes: number): bigint => this.svm.minimumBalanceForRentExemption(BigInt(bytes));

  readonly account = (address: string): Account | undefined => {
    const found = this.svm.getAccount(address as Address);
    if (!found.exists || found.lamports === 0n) return undefined;
    const { programAddress: program, lamports, executable, data } = found;
    return { program, lamports, executable, data: Buffer.from(data) };
  };

  addressesOwnedBy(program: string): string[] {
    return [...this.accounts.values()].filter((stored) => stored[1] === program).map(([address]) => address);
  }

  receipt(signature: string): Receipt | undefined {
    return this.receipts.get(signature);
  }

  /** Oldest first. */
  history(address: string): readonly Receipt[] {
    return this.byAddress.get(address) ?? [];
  }

  /** Brings the clock that programs read up to date. */
  tick(): void {
    const clock = this.svm.getClock();
    clock.unixTimestamp = BigInt(Math.floor(Date.now() / 1000));
    this.svm.setClock(clock);
  }

  /** Writes accounts outside any transaction, and removes those given as null. */
  write(accounts: ReadonlyMap<string, Account | null>): void {
    const changes = [...accounts].map(([address, account]) => [address, account ?? CLOSED] as const);
    for (const [address, account] of changes) this.load(address, account);
    this.commit(changes, []);
  }

  skipBlocks(blocks: number): void {
    this.clock.skip(blocks);
    this.commit([], []);
  }

  simulate(
    parsed: Parsed,
    checks: { signatures: boolean; blockhash: boolean },
  ): ReturnType<typeof readResult> {
    const err = this.refusal(parsed, checks.blockhash);
    if (err) return { err, logs: [], unitsConsumed: 0 };
    this.svm.withSigverify(checks.signatures);
    try {
      const result = this.svm.simulateTransaction(withBlankSignatures(parsed));
      return readResult(result instanceof FailedTransactionMetadata ? result : result.meta());
    } finally {
      this.svm.withSigverify(true);
    }
  }

  /**
   * Runs a transaction and stores it, failed or not. Null when it cannot land at all, as a leader would drop
   * it. A `passing` transaction leaves history at the next fold.
   */
  execute(wire: Uint8Array, passing = false): Receipt | null {
    const parsed = parseTransaction(wire);
    if (this.refusal(parsed, true)) return null;
    const accountKeys = parsed.message.staticAccounts;
    const before = accountKeys.map(this.account);
    const result = this.svm.sendTransaction(withBlankSignatures(parsed));
    const { err, logs, unitsConsumed } = readResult(result);
    const after = accountKeys.map(this.account);

    const lamportsOf = (accounts: typeof before): bigint[] =>
      accounts.map((account) => account?.lamports ?? 0n);
    const total = (accounts: typeof before): bigint => lamportsOf(accounts).reduce((sum, each) => sum + each);
    const fee = total(before) - total(after);
    if (fee === 0n) return null;

    const receipt: Receipt = {
      signature: parsed.signature,
      slot: this.clock.takeSlot(),
      blockTime: Math.floor(Date.now() / 1000),
      wire: Buffer.from(wire).toString('base64'),
      accountKeys,
      meta: {
        err,
        fee: Number(fee),
        preBalances: lamportsOf(before).map(Number),
        postBalances: lamportsOf(after).map(Number),
        preTokenBalances: tokenBalances(before, this.account),
        postTokenBalances: tokenBalances(after, this.account),
        logMessages: logs,
        computeUnitsConsumed: unitsConsumed,
      },
    };
    const changes = accountKeys.flatMap((address, index) =>
      isSame(before[index], after[index]) ? [] : [[address, after[index] ?? CLOSED] as const],
    );
    this.commit(changes, [passing ? { ...receipt, passing } : receipt]);
    this.emit('landed', receipt);
    return receipt;
  }

  close(): void {
    this.journal.close();
  }

  private refusal({ message, signature }: Parsed, checkBlockhash: boolean): string | null {
    if (this.receipts.has(signature)) return 'AlreadyProcessed';
    return checkBlockhash && !this.clock.accepts(message.lifetimeToken) ? 'BlockhashNotFound' : null;
  }

  private load(address: string, { program, lamports, data }: Account): void {
    this.svm.setAccount({
      address: address as Address,
      programAddress: program as Address,
      lamports: lamports as Lamports,
      data,
      space: BigInt(data.length),
      executable: false,
    });
  }

  private commit(changes: readonly (readonly [string, Account])[], receipts: JournalEntry['receipts']): void {
    const accounts = changes.map(([address, { program, lamports, data }]): StoredAccount => [
      address,
      program,
      String(lamports),
      data.toString('base64'),
    ]);
    const entry = { clock: this.clock.state, accounts, receipts };
    this.journal.append(entry);
    this.remember(entry);
    if (this.entries > ENTRIES_PER_FOLD) this.fold();
  }

  private remember({ clock, accounts, receipts }: JournalEntry): void {
    this.entries += 1;
    this.clock.state = clock;
    for (const stored of accounts) {
      if (stored[2] === '0') this.accounts.delete(stored[0]);
      else this.accounts.set(stored[0], stored);
    }
    for (const receipt of receipts) {
      this.receipts.set(receipt.signature, receipt);
      for (const address of receipt.accountKeys) {
        const history = this.byAddress.get(address) ?? [];
        history.push(receipt);
        this.byAddress.set(address, history);
      }
    }
  }

  private fold(): void {
    // A transaction must be remembered for as long as its blockhash could let it run again.
    const receipts = [...this.receipts.values()].filter(
      ({ passing, wire }) =>
        !passing || this.clock.accepts(parseTransaction(Buffer.from(wire, 'base64')).message.lifetimeToken),
    );
    const entry = { clock: this.clock.state, accounts: [...this.accounts.values()], receipts };
    this.journal.replaceWith(entry);
    this.entries = 0;
    this.receipts.clear();
    this.byAddress.clear();
    this.remember(entry);
  }
}

/** LiteSVM throws at a missing signature, where a node reports one that does not verify. */
function withBlankSignatures({ transaction }: Parsed): Parsed['transaction'] {
  const signatures = Object.entries(transaction.signatures).map(
    ([address, bytes]) => [address, bytes ?? (new Uint8Array(64) as SignatureBytes)] as const,
  );
  return { ...transaction, signatures: Object.fromEntries(signatures) };
}
