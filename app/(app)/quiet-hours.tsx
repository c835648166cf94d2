export { QuietHoursScreen as default } from '@/features/nudges/QuietHoursScreen';
