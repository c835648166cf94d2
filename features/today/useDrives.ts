import type { Drive } from '@/features/calendars/agenda/drives';

const NONE: Drive[] = [];
export function useDrives(): Drive[] {
  return NONE;
}
