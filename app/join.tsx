export { JoinLinkScreen as default } from '@/features/family/JoinLinkScreen';
