export { confirmPresence } from '@/integrations/device-presence';

export { ActivitySwitch } from './components/ActivitySwitch';
export { CodeForm } from './components/CodeForm';
export { EnrolDevicePrompt } from './components/EnrolDevicePrompt';
export { useDeviceEnrolment } from './hooks/device-enrolment';
export { enterAccount, useAccountSync, useChangeMe, useMe, useMeMutation, useWallets } from './hooks/me';
export { stampTransactions } from './stamp-transactions';
export { signOut } from './sign-out';
