import type { Profile } from '@core/api/profiles';
import { cleanName } from '@core/text';

export const PRODUCT_NAME = 'Crypto Social Trading';

export function figuresOf(profile: Profile): { value: string; label: string }[] {
  const figure = (count: number, one: string, many: string) => ({
    value: count.toLocaleString('en-US'),
    label: count === 1 ? one : many,
  });
  return [
    figure(profile.postCount, 'Post', 'Posts'),
    figure(profile.followerCount, 'Follower', 'Followers'),
    figure(profile.followingCount, 'Following', 'Following'),
  ];
}

/** One line about the person, for link previews. */
export function summaryOf(profile: Profile): string {
  return cleanName(profile.bio) || `See what @${profile.handle} thinks of the tokens they trade.`;
}
