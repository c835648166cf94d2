import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@/dev/scripts/python';

export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/dist');

/** Bundles the dev entry for the browser. `REUSE_PREVIEW=1` keeps the previous bundle. */
export default function exportPreview(): void {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      PREVIEW_DIRECTORY,
      'dev',
    ],
    { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'pipe' },
  );
}
