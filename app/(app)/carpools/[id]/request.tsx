export { SeasonRequestScreen as default } from '@/features/carpools/season/SeasonRequestScreen';
