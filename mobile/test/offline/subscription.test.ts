import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

describe('submitting a proof', () => {
  test('subscribes at once', async () => {
    const phone = await world.signedInPhone();

    expect(await phone.subscribe()).toBe('subscribed');
    expect(phone.subscribed).toBe(true);
  });

  test('grants nothing until the server has judged it', async () => {
    const phone = await world.signedInPhone();
    phone.link.cut();

    expect(await phone.subscribe()).toBe('waiting');
    expect(phone.subscribed).toBe(false);
  });

  test('is tried again after a restart when its upload failed', async () => {
    const phone = await world.signedInPhone();
    phone.link.cut();
    await phone.subscribe();
    phone.link.mend();

    await phone.restart();

    expect(phone.subscribed).toBe(true);
  });

  test('drops one that the server refuses', async () => {
    const phone = await world.signedInPhone();

    expect(await phone.subscribe({ store: 'appStore', receipt: 'unknown' })).toBe('proofRefused');
    expect(phone.data.subscription.store.getState().proofWaiting).toBe(false);
  });

  test("says when it is another account's", async () => {
    const [owner, other] = [await world.signedInPhone(), await world.freshInstall()];
    const proof = owner.proofLasting(DAY_MS);
    await owner.subscribe(proof);
    await other.signIn('someone else');

    expect(await other.subscribe(proof)).toBe('proofInUse');
  });

  test('says when its subscription has run out', async () => {
    const phone = await world.signedInPhone();

    expect(await phone.subscribe(phone.proofLasting(-DAY_MS))).toBe('expired');
  });
});

test('picks up a renewal from the store', async () => {
  const phone = await world.signedInPhone();
  await phone.subscribe(phone.proofLasting(DAY_MS, 'renewed later'));
  await world.wait(2 * DAY_MS);
  const proof = phone.proofLasting(30 * DAY_MS, 'renewed later');
  phone.billing.getStatus = async () => ({ status: 'active', proof });

  await phone.reconnect();

  expect(phone.subscribed).toBe(true);
});

test('picks up a renewal that falls due with the app open', async () => {
  const phone = await world.signedInPhone();
  await phone.subscribe(phone.proofLasting(5000, 'renewed now'));
  const proof = phone.proofLasting(30 * DAY_MS, 'renewed now');
  phone.billing.getStatus = async () => ({ status: 'active', proof });

  await world.wait(5000);

  expect(phone.subscribed).toBe(true);
});

describe('offline', () => {
  async function subscriberOffline(milliseconds = 30 * DAY_MS) {
    const phone = await world.signedInPhone();
    await phone.subscribe(phone.proofLasting(milliseconds));
    phone.link.cut();
    return phone;
  }

  test.each([
    [71, true],
    [72, false],
  ])('%i hours after the last check, subscribed is %s', async (hours, subscribed) => {
    const phone = await subscriberOffline();

    await world.wait(hours * HOUR_MS);
    await phone.restart();

    expect(phone.subscribed).toBe(subscribed);
  });

  test('access ends at expiry with the app open', async () => {
    const phone = await subscriberOffline(5000);

    await world.wait(5000);

    expect(phone.subscribed).toBe(false);
  });

  test('winding the clock back does not extend access', async () => {
    const phone = await subscriberOffline();
    await world.wait(2 * DAY_MS);
    await phone.account.stop();
    await world.wait(2 * DAY_MS);

    phone.clockSkewMs = -3 * DAY_MS;
    await phone.restart();

    expect(phone.subscribed).toBe(false);
  });

  test('a small correction of the clock does not end access', async () => {
    const phone = await subscriberOffline();

    phone.clockSkewMs = -30_000;
    await phone.restart();

    expect(phone.subscribed).toBe(true);
  });

  test('access returns with the next check', async () => {
    const phone = await subscriberOffline();
    await world.wait(4 * DAY_MS);

    await phone.reconnect();

    expect(phone.subscribed).toBe(true);
  });
});
