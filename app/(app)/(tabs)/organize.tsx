export { OrganizeScreen as default } from '@/features/today/OrganizeScreen';
