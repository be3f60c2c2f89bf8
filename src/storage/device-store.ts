import { createMMKV } from 'react-native-mmkv';

/** What belongs to the signed-in user, such as the cached feed and balances. Sign-out wipes it. */
export const userStore = createMMKV({ id: 'user' });

/** What outlives a session, such as the link that led to sign-up. */
export const deviceStore = createMMKV({ id: 'device' });
