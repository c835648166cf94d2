export { EditTaskScreen as default } from '@/features/tasks/form/EditTaskScreen';
