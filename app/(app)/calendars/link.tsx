export { AddLinkScreen as default } from '@/features/calendars/connect/AddLinkScreen';
