export { SourceScreen as default } from '@/features/calendars/sources/SourceScreen';
