import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ShareService, TextFile } from '@/services/share/ShareService';

export interface FakeShareState {
  sharedTexts: string[];
  sharedFiles: TextFile[];
  clipboardText: string | null;
}

export interface FakeShareService extends ShareService {
  store: StoreApi<FakeShareState>;
}

export function createFakeShareService(): FakeShareService {
  const store = createStore<FakeShareState>(() => ({
    sharedTexts: [],
    sharedFiles: [],
    clipboardText: null,
  }));

  return {
    store,
    shareText: async (text) =>
      store.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] })),
    shareFile: async (file) =>
      store.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] })),
    copyText: async (text) => store.setState({ clipboardText: text }),
  };
}
