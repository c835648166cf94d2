import { AccessibilityInfo, TextInput } from 'react-native';

import { simulateFontScale } from './simulateFontScale';

/** A browser scrolls a clipped view to reveal a focused field, which shifts an opening sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Fills the gaps between react-native-web and a phone that the preview would otherwise show. */
export function patchBrowser(): void {
  // react-native-web lacks the first two, and always reports a screen reader.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.assign(AccessibilityInfo, {
    sendAccessibilityEvent: () => undefined,
    isScreenReaderEnabled: async () => false,
  });

  document.addEventListener('scroll', resetClippedScroll, { capture: true });

  const fontScale = localStorage.getItem('porchlight-dev.fontScale');
  if (fontScale) simulateFontScale(Number(fontScale));

  const style = document.createElement('style');
  style.textContent = `
    input:focus, textarea:focus { outline: none; }
    input, textarea { min-width: 0; }
    * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }
  `;
  document.head.append(style);
}
