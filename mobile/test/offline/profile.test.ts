import { expect, test } from 'vitest';
import { setUpWorld } from './support/world';

const world = setUpWorld();

function userOn(phone) {
  return phone.data.profile.getState().user;
}

test('keeps a setting changed offline across a restart', async () => {
  const phone = await world.signedInPhone();
  phone.link.cut();
  phone.data.changeSettings({ dailyLevel: 'advanced' });
  await phone.settle();

  await phone.restart();

  expect(userOn(phone).dailyLevel).toBe('advanced');
});

test('keeps both when two phones change different settings', async () => {
  const [first, second] = [await world.signedInPhone(), await world.signedInPhone()];
  second.link.cut();
  second.data.changeSettings({ dailyLevel: 'advanced' });
  first.data.changeSettings({ soundOn: false });
  await first.settle();

  await second.reconnect();
  await first.reconnect();

  expect(userOn(first)).toMatchObject({ dailyLevel: 'advanced', soundOn: false });
});

test('also sends a setting changed during an upload', async () => {
  const phone = await world.signedInPhone();
  const release = phone.link.hold('PATCH /v1/me');
  phone.data.changeSettings({ soundOn: false });
  await phone.settle();

  phone.data.changeSettings({ soundOn: true });
  release();
  await phone.settle();

  expect(userOn(await world.signedInPhone()).soundOn).toBe(true);
});
