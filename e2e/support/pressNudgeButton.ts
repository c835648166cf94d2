import { expect } from '@playwright/test';

import type { NudgeAction } from '@/services/push/PushService';

import type { Phone } from './Phone';

/** Waits for a notification with `title` that has buttons, and presses one. */
export async function pressNudgeButton(
  phone: Phone,
  title: string,
  action: NudgeAction,
): Promise<void> {
  const findNudge = async () =>
    (await phone.listDeliveredNudges()).findLast(
      (nudge) => nudge.title === title && nudge.category !== 'none' && !nudge.isDismissed,
    );
  await expect.poll(findNudge).toBeDefined();
  await phone.page.evaluate(
    (response) => window.porchlightDev.services.push.respond(response.id, response.action),
    { id: (await findNudge())?.id ?? '', action },
  );
}
