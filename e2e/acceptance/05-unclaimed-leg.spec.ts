import { subHours } from 'date-fns';

import { getLeg } from '../support/carpools';
import { expect, test } from '../support/fixtures';

test('an open leg that departs in 20 hours is in the inbox, and one tap claims it', async ({
  world,
}) => {
  const dana = await world.getAccount('Dana');
  await world.setClock(subHours((await getLeg(dana)).departAt, 20));

  const phone = await world.openPhone('Dana');

  const card = phone.getButton(/Driver needed.*Soccer practice/i);
  await expect(card).toContainText('Tomorrow 4:10 PM · Sam hasn’t answered yet');

  await phone
    .getButton(/^I’ll drive: /)
    .first()
    .click();

  await expect(phone.getText('You drive')).toBeVisible();
  await expect(card).toBeHidden();
  expect(await getLeg(dana)).toMatchObject({ status: 'confirmed', driverId: dana.userId });
});
