export { PersonScreen as default } from '@/features/family/PersonScreen';
