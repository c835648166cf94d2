export { ReconnectScreen as default } from '@/features/calendars/connect/ReconnectScreen';
