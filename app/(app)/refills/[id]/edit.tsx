export { EditRefillScreen as default } from '@/features/care/refills/RefillFormScreen';
