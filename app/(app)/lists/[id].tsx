export { ChecklistRoute as default } from '@/features/checklists/detail/ChecklistScreen';
