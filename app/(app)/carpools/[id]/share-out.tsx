export { ShareOutScreen as default } from '@/features/carpools/season/ShareOutScreen';
