import { preserveLinkFragment } from '@/utils/preserveLinkFragment';

/** expo-router passes every link that opens the app through this function. */
export function redirectSystemPath({ path }: { path: string }): string {
  return preserveLinkFragment(path);
}
