export { SignedInLayout as default } from '@/features/shell/SignedInLayout';

export const unstable_settings = { anchor: '(tabs)' };
