export { CircleScreen as default } from '@/features/family/CircleScreen';
