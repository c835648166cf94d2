export { CarpoolScreen as default } from '@/features/carpools/detail/CarpoolScreen';
