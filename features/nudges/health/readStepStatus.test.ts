import { createFakeHealthService } from '@/dev/fakes/createFakeHealthService';
import { createMemoryStateStorage } from '@/dev/fakes/createMemoryStateStorage';
import { createMemoryStorage } from '@/test-support/createMemoryStorage';

import { readStepStatus } from './readStepStatus';

function createReader() {
  const health = createFakeHealthService(createMemoryStateStorage());
  const storage = createMemoryStorage();
  return (steps: number | null, now = '2027-03-09T12:00') => {
    health.store.setState({ permission: 'granted', steps });
    return readStepStatus(health, storage, new Date(now));
  };
}

describe('readStepStatus', () => {
  it.each([
    [null, 'unknown'],
    [3999, 'below_goal'],
    [4000, 'goal_reached'],
  ])('reports %s steps as %s', async (steps, expected) => {
    expect(await createReader()(steps)).toBe(expected);
  });

  it('keeps the day’s last read while the phone is locked', async () => {
    const readStatus = createReader();
    await readStatus(5000);

    expect(await readStatus(null)).toBe('goal_reached');
  });

  it('ignores the previous day’s read', async () => {
    const readStatus = createReader();
    await readStatus(5000);

    expect(await readStatus(null, '2027-03-10T08:00')).toBe('unknown');
  });
});
