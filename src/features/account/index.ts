export { confirmPresence } from '@/integrations/device-presence';

export { EnrolDevicePrompt } from './components/EnrolDevicePrompt';
export { type DeviceEnrolment, useDeviceEnrolment } from './hooks/device-enrolment';
export { enterAccount, useAccountSync, useChangeMe, useMe, useMeMutation, useWallets } from './hooks/me';
export { stampTransactions } from './stamp-transactions';
