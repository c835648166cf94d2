export { EditEventScreen as default } from '@/features/calendars/events/EditEventScreen';
