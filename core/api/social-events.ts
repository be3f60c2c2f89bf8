/** A block began or ended between this user and `userId`, so the app drops what it cached of them. */
export type SocialEvent = { type: 'block.changed'; userId: string };
