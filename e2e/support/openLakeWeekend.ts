import type { Phone } from './Phone';

/** Opens the sample checklist that Dana shares with Home, on a new phone of `name`. */
export async function openLakeWeekend(
  world: { openPhone(name: string, path: string): Promise<Phone> },
  name: string,
): Promise<Phone> {
  const phone = await world.openPhone(name, '/organize?pane=lists');
  await phone.getButton(/^Lake weekend, /).click();
  await phone.getButton('List options').waitFor();
  return phone;
}
