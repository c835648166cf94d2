export { LegRedirect as default } from '@/features/carpools/LegRedirect';
