import type { Logger } from 'pino';

import type { ServerEvent } from '@core/api/events';
import type { NetworkId } from '@core/networks';

import type { Chain } from './chains/chain';
import type { Config } from './config';
import type { Database } from './db/database';
import type { TradeRow } from './db/schema/trading';
import type { TokenDirectory } from './tokens/directory';
import type { WalletProvider } from './wallets/provider';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** Reaches sockets and listeners in every server process. Call it after the transaction has committed. */
export interface Events {
  /** Pushes to every open socket of these users. */
  send(userIds: readonly string[], event: ServerEvent): Promise<void>;
  /** Closes a user's sockets, or one session's. */
  disconnect(userId: string, sessionId?: string): Promise<void>;
  /** A short message between server processes, this one included. */
  signal(topic: string, payload: string): Promise<void>;
  onSignal(topic: string, listener: (payload: string) => void): void;
  /** Runs after a gap in which signals may have been missed, such as a database restart. */
  onGap(listener: () => void): void;
}

export interface Jobs {
  /**
   * Runs `work` in one process at a time, `everyMs` after its last run ended. It may return another
   * delay for the next run. A failure is logged, and the job runs again.
   */
  every(name: string, everyMs: number, work: () => Promise<number | void>): void;
  /** Runs the job now in whichever process holds it, or straight after a run under way. */
  wake(name: string): Promise<void>;
}

export interface RateRule {
  readonly name: string;
  readonly points: number;
  readonly seconds: number;
}

export interface RateLimits {
  /** Counts one use across all processes, and throws a 429 past the rule. */
  consume(rule: RateRule, key: string): Promise<void>;
}

/** Lets one area join in another's transaction without importing it. Areas add to these at start. */
export interface Hooks {
  /** Runs as a trade becomes `confirmed`. */
  readonly tradeConfirmed: ((tx: Database, trade: TradeRow) => Promise<void>)[];
  /** Runs as an account is deleted. It may return work for after the commit, such as sending events. */
  readonly accountDeleted: ((tx: Database, userId: string) => Promise<(() => Promise<void>) | void>)[];
}

/** What an area's services are given. */
export interface ServerContext {
  readonly config: Config;
  readonly db: Database;
  readonly now: () => Date;
  readonly log: Logger;
  readonly mail: Mailer;
  readonly events: Events;
  readonly jobs: Jobs;
  readonly limits: RateLimits;
  readonly hooks: Hooks;
  readonly chains: Readonly<Record<NetworkId, Chain>>;
  readonly tokens: TokenDirectory;
  readonly provider: WalletProvider;
}
