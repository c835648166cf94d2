import { expect, test } from './support/fixtures';

const STEP_COUNTS = { belowGoal: 3187, aboveGoal: 4000 };
const WORKOUT_MINUTES = 47;
const STANDARD_HEADER_PATTERN = /^(accept|authorization|origin|referer|user-agent|sec-)/;
const JWT_PATTERN = /^[\w-]+\.[\w-]+\.[\w-]+$/;

test('health data times the fitness nudge and never leaves the phone', async ({ world }) => {
  const kim = await world.getAccount('Kim');
  const taskId = await kim.mutate('task', 'create', {
    scopeId: kim.userId,
    title: 'Evening walk',
    dueAt: '2027-03-09T12:00:00-05:00',
    fitness: true,
  });
  const phone = await world.openPhone('Kim');
  const { page } = phone;
  await phone.synchronize();

  const requests: string[] = [];
  const headerNames: string[] = [];
  const socketMessages: string[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    // The preview's files and its clock request exist only in the dev entry.
    if (request.resourceType() !== 'xhr' && url.origin === new URL(page.url()).origin) return;
    if (url.pathname === '/dev/clock') return;
    const description = `${request.method()} ${url.origin}${url.pathname} ${[...url.searchParams.keys()]}`;
    requests.push(`${description} ${request.postData() ?? ''}`.trim());
    headerNames.push(...Object.keys(request.headers()));
  });
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => socketMessages.push(String(payload))),
  );

  async function setSteps(steps: number): Promise<void> {
    await page.evaluate(
      (activity) => {
        window.porchlightDev.services.health.store.setState(activity);
        window.porchlightDev.simulateForeground();
      },
      { steps, workoutMinutes: WORKOUT_MINUTES },
    );
    await world.advanceClock({ minutes: 1 });
  }
  const getFirstNudgeTime = async () => (await phone.listScheduledNudges())[0]?.fireAt;

  await phone.launch(`/tasks/${taskId}`);
  await phone.grantNotifications();
  await expect.poll(getFirstNudgeTime).toBe('2027-03-09T17:00:00.000Z');

  await setSteps(STEP_COUNTS.belowGoal);
  await phone.getControl('switch', 'Use my step count').click();
  await expect(phone.getText('3,187 steps today')).toBeVisible();
  await expect(phone.getText('47 workout minutes')).toBeVisible();
  await expect.poll(getFirstNudgeTime).toBe('2027-03-09T22:00:00.000Z');

  await setSteps(STEP_COUNTS.aboveGoal);
  await expect.poll(getFirstNudgeTime).toBe('2027-03-10T22:00:00.000Z');
  await world.setClock('2027-03-10T08:00:00-05:00');
  await setSteps(STEP_COUNTS.belowGoal);
  await world.setClock('2027-03-10T17:05:00-05:00');
  expect(await phone.listDeliveredNudges()).toMatchObject([
    { deliveredAt: '2027-03-10T22:00:00.000Z' },
  ]);

  // The phone only read: no request had a body, and its one parameter was the server's cursor.
  expect([...new Set(requests)]).toEqual([`GET ${world.server.url}/sync since`]);
  expect(headerNames.filter((name) => !STANDARD_HEADER_PATTERN.test(name))).toEqual([]);
  expect(new Set(socketMessages).size).toBe(1);
  expect(socketMessages[0]).toMatch(JWT_PATTERN);
});
