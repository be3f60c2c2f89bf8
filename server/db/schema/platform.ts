import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { INSTANT } from '../columns';

/** Which process runs each job. A lease that is not renewed passes to another process. */
export const jobLeases = pgTable('job_leases', {
  name: text().primaryKey(),
  holder: text().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export const rateCounters = pgTable('rate_counters', {
  /** A hash, since the rule's key may be an e-mail or IP address. */
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: timestamp(INSTANT).notNull(),
});
