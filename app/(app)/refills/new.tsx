export { NewRefillScreen as default } from '@/features/care/refills/RefillFormScreen';
