export { EditCarpoolScreen as default } from '@/features/carpools/form/EditCarpoolScreen';
