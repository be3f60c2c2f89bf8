import { sql, type SQL } from 'drizzle-orm';

import { users } from '../db/schema/accounts';
import { feedItems, follows } from '../db/schema/social';
import { visibleTo } from '../visibility';

// As subqueries these values tell the planner nothing, so it keeps one plan instead of making one a call.
export const viewer = sql`(select ${sql.placeholder('viewerId')}::uuid)`;
export const before = sql`(select ${sql.placeholder('before')}::bigint)`;

// Constants are written into a statement, so that its cached plan can use the partial indexes.
export const isPost = sql`${feedItems.kind} = 'post'`;
export const inWholeFeed = sql`${feedItems.seq} > 0`;

/** Looks the followee up only once one of their buys is met. */
export const sharedByFollowee = sql`(${isPost} or (select activity_public from ${users} where id = followee_id))`;

/** Blocks need no check here, since a block ends the follow. */
const followeeIsShown = sql`(select ${visibleTo(null)} from ${users} where ${users.id} = followee_id)`;

/**
 * The newest matching items of the people whom the viewer follows, at a cost that does not grow with the
 * number of posts. It rests on one fact: given the newest item of each of any n authors, nothing older
 * than the oldest of those can be on a page of n.
 */
export function fromFollowed(matches: SQL, rows: number): SQL {
  const n = sql.raw(String(rows));
  const oldestOfN = (over: SQL): SQL => sql`case count(*) ${over} when ${n} then min(seq) ${over} else 0 end`;
  const itemsOfFollowee = (oldest: SQL, limit: SQL): SQL => sql`select seq from ${feedItems}
    where author_id = followee_id and seq < ${before} and seq >= ${oldest} and ${matches}
    order by seq desc limit ${limit}`;
  const newestOfEach = (oldest: SQL): SQL => sql`select followee_id, newest.seq from ${follows}
    cross join lateral (${itemsOfFollowee(oldest, sql`1`)}) newest where follower_id = ${viewer}`;

  // A probe reads every entry in range on its index page. With many followees, it pays to narrow the
  // range first from whichever n come to hand.
  const roughOldest = sql`(select case
    when exists (select from ${follows} where follower_id = ${viewer} offset ${sql.raw(String(rows * 3))})
    then (select ${oldestOfN(sql``)} from (${newestOfEach(sql`0`)} and ${followeeIsShown} limit ${n}) sample)
    else 0 end)`;
  // `offset 0` has the followees sorted first, so that only as many are looked up as the page needs.
  const latestAuthors = sql`select followee_id, seq
    from (${newestOfEach(roughOldest)} order by newest.seq desc offset 0) ranked
    where ${followeeIsShown} order by seq desc limit ${n}`;

  return sql`${inWholeFeed} and ${feedItems.seq} = any(array(
    select item.seq
    from (select followee_id, ${oldestOfN(sql`over ()`)} as oldest from (${latestAuthors}) latest) authors
    cross join lateral (${itemsOfFollowee(sql`oldest`, n)}) item
    order by item.seq desc limit ${n}))`;
}
