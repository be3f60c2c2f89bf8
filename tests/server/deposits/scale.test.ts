import { randomBytes } from 'node:crypto';

import { base58 } from '@scure/base';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { wallets } from '@server/db/schema/accounts';

import { FAMILIES } from '../trading/samples';
import { worldOf } from '../trading/world';

const CROWD = 100_000;
const world = worldOf(FAMILIES, { runJobs: false });

/** Funds the user, runs one pass of the watcher, and counts the calls and requests that it makes. */
async function watchOnce(id, user) {
  const network = world.networks[id];
  await network.fund(user.address, 'USDC', '1');
  if (id === 'base') await network.rpc('anvil_mine', 3);
  const count = { calls: 0, requests: 0 };
  network.proxy.fault = (call, forward) => (
    (count.calls += call.methods.length),
    (count.requests += 1),
    forward()
  );
  await world.server.runJob(`deposits-${id}`);
  network.proxy.fault = null;
  return { ...count, deposits: (await user.api.get('/trades')).body.items.length };
}

it('watches 100,000 wallets with the calls that it takes for a few, recently active users first', async () => {
  const { db } = world.server;
  const [evm, solana] = [await world.user('base'), await world.user('solana')];
  await world.server.runJob('deposits-base');
  const few = [await watchOnce('base', evm), await watchOnce('solana', solana)];

  const addresses = Array.from({ length: CROWD }, () => base58.encode(randomBytes(32)));
  await db.execute(sql`
    with crowd as (select gen_random_uuid() as id, address from unnest(${sql.param(addresses)}::text[]) as address),
      people as (insert into users (id, created_at) select id, now() from crowd)
    insert into wallets (user_id, chain_family, address, provider_wallet_id, active_at)
    select id, family, case family when 'evm' then '0x' || md5(address) || '00000000' else address end, '', now() - interval '1 day'
    from crowd, unnest(array['evm', 'solana']) as family`);
  await db.update(wallets).set({ activeAt: new Date() }).where(eq(wallets.userId, solana.id));
  const many = [await watchOnce('base', evm), await watchOnce('solana', solana)];

  expect([...few, ...many].map(({ deposits }) => deposits)).toEqual([1, 1, 2, 2]);
  expect(many[0].calls).toBeLessThanOrEqual(few[0].calls);
  expect(many[1].requests).toBeLessThanOrEqual(few[1].requests + 2);
});
