import { TextInput } from 'react-native';

/** Fills the gaps between react-native-web and a phone that the preview would otherwise show. */
export function patchBrowser(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement('style');
  style.textContent = `
    input:focus, textarea:focus { outline: none; }
    input, textarea { min-width: 0; }
    * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }
  `;
  document.head.append(style);
}
