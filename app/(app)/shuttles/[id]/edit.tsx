export { EditShuttleScreen as default } from '@/features/care/shuttles/ShuttleFormScreen';
