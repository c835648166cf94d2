export { EventScreen as default } from '@/features/today/EventScreen';
