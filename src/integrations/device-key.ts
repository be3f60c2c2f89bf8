import { createDeviceKey, type DeviceKey, deviceKeyFrom } from '@core/stamp';

import { secrets } from '@/storage/secrets';

const STORAGE_KEY = 'device-approval-key';

/** This device's approval key, made on first use. It outlives sign-out, so a device is enrolled only once. */
export function deviceKey(): DeviceKey {
  const stored = secrets.read(STORAGE_KEY);
  if (stored) return deviceKeyFrom(stored);
  const created = createDeviceKey();
  secrets.write(STORAGE_KEY, created.secretKey);
  return created;
}
