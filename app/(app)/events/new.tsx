export { NewEventScreen as default } from '@/features/calendars/events/NewEventScreen';
