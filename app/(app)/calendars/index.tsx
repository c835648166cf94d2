export { CalendarsScreen as default } from '@/features/calendars/sources/CalendarsScreen';
