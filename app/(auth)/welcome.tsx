import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/features/auth/WelcomeScreen';
import { OpenedInviteNotice } from '@/features/family/OpenedInviteNotice';

export default function WelcomeRoute(): ReactElement {
  return <WelcomeScreen notice={<OpenedInviteNotice />} />;
}
