export { ShuttleScreen as default } from '@/features/care/shuttles/ShuttleScreen';
