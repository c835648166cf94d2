export { NewShuttleScreen as default } from '@/features/care/shuttles/ShuttleFormScreen';
