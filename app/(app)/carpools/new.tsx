export { NewCarpoolScreen as default } from '@/features/carpools/form/NewCarpoolScreen';
