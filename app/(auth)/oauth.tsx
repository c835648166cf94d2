export { OAuthReturnScreen as default } from '@/features/auth/oauth/OAuthReturnScreen';
