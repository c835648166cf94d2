export { TimeZoneScreen as default } from '@/features/settings/timeZone/TimeZoneScreen';
