export { SignedOutLayout as default } from '@/features/auth/SignedOutLayout';

export const unstable_settings = { anchor: 'welcome' };
