import type * as phone from './notifications';

// In a browser the toast is the whole notice.
export const offerNotifications: typeof phone.offerNotifications = async () => undefined;
export const notify: typeof phone.notify = async () => undefined;
