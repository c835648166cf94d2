export { AddDeviceScreen as default } from '@/features/calendars/connect/AddDeviceScreen';
