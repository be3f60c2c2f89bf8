/** The user's own record changed, as on suspension, so the app reads it again. */
export type AccountEvent = { type: 'account.changed' };
