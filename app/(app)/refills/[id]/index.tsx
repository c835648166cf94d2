export { RefillScreen as default } from '@/features/care/refills/RefillScreen';
