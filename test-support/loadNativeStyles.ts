import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Makes `className` produce the styles that it has on a phone, in every test of the calling file. */
export function loadNativeStyles(): void {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { encoding: 'utf8', env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
  );
  setupAllComponents();
  // The library's own `beforeEach` clears the registered styles.
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
