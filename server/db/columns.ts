import { customType } from 'drizzle-orm/pg-core';

/** Money: an exact count of base units, wide enough for a 256-bit amount. */
export const baseUnits = customType<{ data: bigint; driverData: string }>({
  dataType: () => 'numeric(78, 0)',
  toDriver: (value) => value.toString(),
  fromDriver: (value) => BigInt(value),
});

/** Options for `timestamp`. Milliseconds, so that a time survives the trip through `Date` and a cursor. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;
