export { EditSourceScreen as default } from '@/features/calendars/sources/EditSourceScreen';
