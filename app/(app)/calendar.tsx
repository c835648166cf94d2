export { MonthScreen as default } from '@/features/today/MonthScreen';
