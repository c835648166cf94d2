export { NewCircleScreen as default } from '@/features/family/NewCircleScreen';
