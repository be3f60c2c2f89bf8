export { ExportKeysScreen as default } from '@/features/settings/screens/ExportKeysScreen';
