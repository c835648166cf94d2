import { addHours, addMinutes, format } from 'date-fns';
import { array, assert, asyncProperty, integer } from 'fast-check';

import { createFakePushService } from '@/dev/fakes/createFakePushService';
import { createMemoryStateStorage } from '@/dev/fakes/createMemoryStateStorage';
import { createMemoryStorage } from '@/test-support/createMemoryStorage';

import type { PendingTarget } from '../NudgeTarget';
import { DEFAULT_QUIET_HOURS, isInQuietHours } from '../quietHours';
import { applyFitnessRule, type StepStatus } from './applyFitnessRule';
import { listCandidates, type NudgePreferences, type ServerNudge } from './candidates';
import { updateNotifications } from './updateNotifications';

const PREFERENCES: NudgePreferences = { ...DEFAULT_QUIET_HOURS, tone: 'gentle' };

/** `text` is a day of March 2027 and a local time, such as "09 22:00". */
const parseWallTime = (text: string) => new Date(`2027-03-${text.replace(' ', 'T')}`);
const formatWallTime = (instant: string) => format(instant, 'dd HH:mm');

function buildNudge(
  targetId: string,
  fireAt: string | Date,
  overrides: Partial<ServerNudge> = {},
): ServerNudge {
  const instant = (typeof fireAt === 'string' ? parseWallTime(fireAt) : fireAt).toISOString();
  return {
    id: `${targetId}/${instant}`,
    scopeId: 'dana',
    targetType: 'task',
    targetId,
    kind: 'due',
    attempt: 1,
    fireAt: instant,
    expiresAt: null,
    status: 'scheduled',
    title: targetId,
    body: 'Good moment for this?',
    actions: 'done_or_snooze',
    ...overrides,
  };
}

function buildPendingTarget(id: string, due: string | null): PendingTarget {
  return { type: 'task', id, localNudge: due ? { dueAt: parseWallTime(due), title: id } : null };
}

async function createPhone() {
  const storage = createMemoryStorage();
  let now = parseWallTime('09 09:41');
  const clock = { getNow: () => now, subscribe: () => () => {} };
  const push = createFakePushService(clock, createMemoryStateStorage());
  await push.register();

  return {
    push,
    async setNow(time: string | Date) {
      now = typeof time === 'string' ? parseWallTime(time) : time;
      await push.listScheduled();
    },
    async reconcile(
      nudges: ServerNudge[],
      {
        pendingTargets = [] as PendingTarget[],
        preferences = PREFERENCES,
        stepStatus = 'unknown' as StepStatus,
        notBefore = '01 09:00',
      } = {},
    ) {
      const candidates = applyFitnessRule(
        listCandidates(nudges, pendingTargets, preferences),
        [{ id: 'Walk', notBefore: parseWallTime(notBefore) }],
        { stepStatus, tone: preferences.tone, now },
      );
      await updateNotifications({ clock, push, storage }, candidates, preferences, {
        rescheduleAll: false,
      });
    },
    listScheduledTimes: () =>
      push.store.getState().scheduled.map(({ fireAt }) => formatWallTime(fireAt)),
    listDeliveryTimes: () =>
      push.store.getState().delivered.map(({ deliveredAt }) => formatWallTime(deliveredAt)),
  };
}

let phone: Awaited<ReturnType<typeof createPhone>>;

beforeEach(async () => {
  phone = await createPhone();
});

describe('scheduling', () => {
  it('schedules the earliest 60', async () => {
    const nudges = Array.from({ length: 70 }, (_, index) =>
      buildNudge(`Task ${index}`, addMinutes(parseWallTime('09 10:00'), index)),
    );

    await phone.reconcile(nudges.reverse());

    expect(phone.listScheduledTimes()).toHaveLength(60);
    expect(phone.listScheduledTimes().at(-1)).toBe('09 10:59');
  });

  it('schedules one summary for nudges at one instant', async () => {
    await phone.reconcile([buildNudge('Bins', '10 07:00'), buildNudge('Form', '10 07:00')]);

    expect(await phone.push.listScheduled()).toMatchObject([
      { title: '2 things, when you’re ready', body: 'Bins\nForm', category: 'none' },
    ]);
  });

  it('leaves an unchanged notification alone', async () => {
    await phone.reconcile([buildNudge('Bins', '09 12:00')]);
    const schedule = jest.spyOn(phone.push, 'schedule');

    await phone.reconcile([buildNudge('Bins', '09 12:00')]);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('cancels and dismisses the nudges of a target that was completed elsewhere', async () => {
    await phone.reconcile([
      buildNudge('Bins', '09 12:00'),
      buildNudge('Bins', '09 16:00', { attempt: 2 }),
    ]);
    await phone.setNow('09 13:00');

    await phone.reconcile([]);

    expect(phone.push.store.getState()).toMatchObject({
      scheduled: [],
      delivered: [{ isDismissed: true }],
    });
  });

  it('applies quiet hours that the server has not seen', async () => {
    await phone.reconcile([buildNudge('Bins', '09 20:00')], {
      preferences: { ...PREFERENCES, quietStart: '19:00' },
    });

    expect(phone.listScheduledTimes()).toEqual(['10 07:00']);
  });
});

describe('pending targets', () => {
  it('leaves out the server’s nudges for a target that was completed offline', async () => {
    await phone.reconcile([buildNudge('Bins', '09 12:00')], {
      pendingTargets: [buildPendingTarget('Bins', null)],
    });

    expect(phone.listScheduledTimes()).toEqual([]);
  });

  it('schedules one local nudge, outside quiet hours', async () => {
    await phone.reconcile([buildNudge('Bins', '09 12:00')], {
      pendingTargets: [buildPendingTarget('Bins', '09 22:00')],
    });

    expect(phone.listScheduledTimes()).toEqual(['10 07:00']);
  });

  it('does not repeat a delivered local nudge when the server’s plan arrives', async () => {
    await phone.reconcile([], { pendingTargets: [buildPendingTarget('Bins', '09 22:00')] });
    await phone.setNow('10 07:05');

    await phone.reconcile([buildNudge('Bins', '10 07:00')]);

    expect(phone.listDeliveryTimes()).toEqual(['10 07:00']);
  });

  it('keeps a delivered local nudge on screen while the server continues its series', async () => {
    await phone.reconcile([], { pendingTargets: [buildPendingTarget('Bins', '09 12:00')] });
    await phone.setNow('09 13:00');

    await phone.reconcile([buildNudge('Bins', '09 16:00', { attempt: 2 })]);

    expect(phone.push.store.getState().delivered).toMatchObject([{ isDismissed: false }]);
  });
});

describe('catching up', () => {
  it('presents the latest missed attempt once', async () => {
    const nudges = [
      buildNudge('Bins', '08 16:00'),
      buildNudge('Bins', '09 08:00', { attempt: 2, body: 'Second' }),
    ];

    await phone.reconcile(nudges);
    await phone.setNow('09 09:50');
    await phone.reconcile(nudges);

    expect(phone.push.store.getState().delivered).toMatchObject([{ body: 'Second' }]);
  });

  it('waits for the end of quiet hours', async () => {
    await phone.setNow('09 22:00');
    await phone.reconcile([buildNudge('Bins', '09 20:00')]);

    await phone.setNow('10 07:30');
    await phone.reconcile([buildNudge('Bins', '09 20:00')]);

    expect(phone.listDeliveryTimes()).toEqual(['10 07:00']);
  });

  it('drops a nudge that is old or expired', async () => {
    const expiresAt = parseWallTime('09 09:00').toISOString();

    await phone.reconcile([
      buildNudge('Bins', '08 09:00'),
      buildNudge('Ride', '09 08:30', { expiresAt }),
    ]);

    expect(phone.listDeliveryTimes()).toEqual([]);
  });

  it('presents a nudge whose alarm was lost', async () => {
    await phone.reconcile([buildNudge('Bins', '09 12:00')]);
    const pendingNudges = await phone.push.listScheduled();
    phone.push.store.setState({ scheduled: [] });
    await phone.setNow('09 13:00');
    jest.spyOn(phone.push, 'listScheduled').mockResolvedValueOnce(pendingNudges);

    await phone.reconcile([buildNudge('Bins', '09 12:00')]);

    expect(phone.listDeliveryTimes()).toEqual(['09 13:00']);
  });

  it('delivers nothing in quiet hours and nothing twice, whenever it runs', async () => {
    const start = parseWallTime('12 09:00');
    const hourOffsets = array(integer({ min: 0, max: 72 }), { maxLength: 12 });
    await assert(
      asyncProperty(hourOffsets, hourOffsets, async (fireHours, runHours) => {
        phone = await createPhone();
        const nudges = fireHours
          .slice(0, 5)
          .map((hours, index) => buildNudge(`Task ${index}`, addHours(start, hours)));

        for (const hours of [...runHours.sort((a, b) => a - b), 100]) {
          await phone.setNow(addHours(start, hours));
          await phone.reconcile(nudges);
        }

        const { delivered } = phone.push.store.getState();
        const titles = delivered.flatMap(
          ({ title, body }) => `${title} ${body}`.match(/Task \d/g) ?? [],
        );
        expect(titles).toEqual([...new Set(titles)]);
        expect(
          delivered.filter(({ deliveredAt }) => isInQuietHours(new Date(deliveredAt), PREFERENCES)),
        ).toEqual([]);
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});

describe('fitness', () => {
  const attempts = ['09 12:00', '09 16:00', '10 12:00'].map((time, index) =>
    buildNudge('Walk', time, { attempt: index + 1 }),
  );

  it('replaces each day’s attempts with one at 17:00', async () => {
    await phone.reconcile(attempts, { stepStatus: 'below_goal' });

    expect(phone.listScheduledTimes()).toEqual(['09 17:00', '10 17:00']);
  });

  it('cancels today’s nudge once the step goal is reached', async () => {
    await phone.reconcile(attempts, { stepStatus: 'below_goal' });

    await phone.reconcile(attempts, { stepStatus: 'goal_reached' });

    expect(phone.listScheduledTimes()).toEqual(['10 17:00']);
  });

  it('keeps the times when steps are unknown', async () => {
    await phone.reconcile(attempts);

    expect(phone.listScheduledTimes()).toEqual(['09 12:00', '09 16:00', '10 12:00']);
  });

  it('does not present a cancelled nudge the next morning', async () => {
    await phone.reconcile(attempts, { stepStatus: 'goal_reached' });
    await phone.setNow('10 08:00');

    await phone.reconcile(attempts);

    expect(phone.listDeliveryTimes()).toEqual([]);
  });

  it('honours a snooze that ends after 17:00', async () => {
    await phone.reconcile([buildNudge('Walk', '09 19:00')], {
      stepStatus: 'below_goal',
      notBefore: '09 19:00',
    });

    expect(phone.listScheduledTimes()).toEqual(['09 19:00']);
  });

  it('moves 17:00 out of quiet hours', async () => {
    const preferences = { ...PREFERENCES, quietStart: '16:30', quietEnd: '18:00' };

    await phone.reconcile(attempts, { stepStatus: 'below_goal', preferences });

    expect(phone.listScheduledTimes()).toEqual(['09 18:00', '10 18:00']);
  });
});
