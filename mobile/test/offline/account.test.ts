import { describe, expect, test } from 'vitest';
import { setUpWorld } from './support/world';

const world = setUpWorld();

const CREDENTIALS = { email: 'nobody@example.com', password: 'not the password' };

function askAs(token, method, url) {
  return world.app.inject({ method, url, headers: { authorization: `Bearer ${token}` } });
}

function revoke(token) {
  return askAs(token, 'POST', '/v1/auth/sign-out');
}

async function phoneWithRecordWaiting() {
  const phone = await world.signedInPhone();
  phone.link.cut();
  return { phone, attempt: await phone.solve() };
}

describe('launching', () => {
  test('a stored token opens the app offline', async () => {
    const phone = await world.signedInPhone();
    phone.link.cut();

    await phone.restart();

    expect(phone.status).toBe('signedIn');
  });

  test('a fresh install clears the token that the keychain kept', async () => {
    const phone = await world.signedInPhone();
    phone.disk.rows.clear();

    await phone.restart();

    expect(phone).toMatchObject({ status: 'signedOut', token: null });
  });
});

describe('signing in', () => {
  test('fails as unreachable with no signal', async () => {
    const phone = await world.freshInstall();
    phone.link.cut();

    await expect(phone.account.actions.signIn(CREDENTIALS)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('with a wrong password signs nobody out', async () => {
    const phone = await world.signedInPhone();

    await expect(phone.account.actions.signIn(CREDENTIALS)).rejects.toMatchObject({
      code: 'badCredentials',
    });
    await phone.settle();

    expect(phone.status).toBe('signedIn');
  });

  test('opens on a second phone the account that signing up made', async () => {
    const credentials = { email: 'learner@example.com', password: 'a long password' };
    const [first, second] = [await world.freshInstall(), await world.freshInstall()];
    await first.account.actions.signUp(credentials);

    await second.account.actions.signIn(credentials);

    expect(second.data.userId).toBe(first.data.userId);
  });
});

describe('a 401', () => {
  test('signs the user out, and says why', async () => {
    const phone = await world.signedInPhone();
    await revoke(phone.token);

    await phone.reconnect();

    expect(phone.account.store.getState()).toMatchObject({
      status: 'signedOut',
      signedOutReason: 'expired',
    });
  });

  test("keeps waiting records for the user's return", async () => {
    const { phone, attempt } = await phoneWithRecordWaiting();
    await revoke(phone.token);
    await phone.reconnect();

    await world.signIn(phone);

    expect((await world.signedInPhone()).records.attempts.all()).toEqual([attempt]);
  });

  test('for a superseded token signs nobody out', async () => {
    const phone = await world.signedInPhone();
    await revoke(phone.token);
    const release = phone.link.hold('POST /v1/sync');
    await phone.solve();
    await world.signIn(phone);

    release();
    await phone.settle();

    expect(phone.status).toBe('signedIn');
  });
});

describe('signing out', () => {
  test('works offline', async () => {
    const { phone } = await phoneWithRecordWaiting();

    await phone.account.actions.signOut();
    await phone.restart();

    expect(phone.status).toBe('signedOut');
  });

  test('revokes the token', async () => {
    const phone = await world.signedInPhone();
    const { token } = phone;

    await phone.account.actions.signOut();
    await phone.settle();

    expect((await askAs(token, 'GET', '/v1/me')).statusCode).toBe(401);
  });
});

describe('a second account on the phone', () => {
  async function handOver(phone) {
    await phone.account.actions.signOut();
    phone.link.mend();
    await phone.signIn(`friend of ${phone.data.userId}`);
  }

  test("sees none of the first one's records", async () => {
    const { phone } = await phoneWithRecordWaiting();

    await handOver(phone);

    expect(phone.records).toMatchObject({ attempts: { count: 0 }, waiting: 0 });
  });

  test("does not get the first one's subscription", async () => {
    const phone = await world.signedInPhone();
    const proof = phone.proofLasting(1_000_000);
    phone.billing.getStatus = async () => ({ status: 'active', proof });
    phone.link.cut();
    await phone.subscribe(proof);

    await handOver(phone);

    expect(phone.subscribed).toBe(false);
  });

  test("leaves the first one's records when it is deleted", async () => {
    const { phone, attempt } = await phoneWithRecordWaiting();
    await handOver(phone);

    await phone.account.actions.deleteAccount();
    await world.signIn(phone);

    expect(phone.records.attempts.all()).toEqual([attempt]);
  });
});

describe('deleting the account', () => {
  test('needs a connection, and loses nothing without one', async () => {
    const { phone, attempt } = await phoneWithRecordWaiting();

    await expect(phone.account.actions.deleteAccount()).rejects.toMatchObject({
      code: 'unreachable',
    });
    await phone.restart();

    expect(phone.records.attempts.all()).toEqual([attempt]);
  });

  test("wipes the device's copy, even with a reply still on its way", async () => {
    const phone = await world.signedInPhone();
    const release = phone.link.hold('GET /v1/sync');
    await phone.solve();

    await phone.account.actions.deleteAccount();
    release();
    await world.wait(60_000);

    expect([...phone.disk.rows.keys()]).toEqual([]);
    expect(phone.token).toBeNull();
  });

  test('is given as the reason even when a 401 overtakes its reply', async () => {
    const phone = await world.signedInPhone();
    const release = phone.link.hold('DELETE /v1/me');
    const deletion = phone.account.actions.deleteAccount();
    await phone.settle();
    await phone.data.syncNow();

    release();
    await deletion;
    await phone.settle();

    expect(phone.account.store.getState().signedOutReason).toBe('deleted');
  });

  test.each([
    ['the next sync', (phone) => phone.reconnect()],
    ['a second try', (phone) => phone.account.actions.deleteAccount()],
  ])("wipes the device's copy at %s when its reply was lost", async (_when, carryOn) => {
    const phone = await world.signedInPhone();
    await phone.solve();
    phone.link.losesReplies = true;
    await Promise.allSettled([phone.account.actions.deleteAccount()]);
    phone.link.mend();

    await carryOn(phone);

    expect(phone.disk.keysWith('/users/')).toEqual([]);
  });

  test("signs out the user's other phone at its next request", async () => {
    const [first, second] = [await world.signedInPhone(), await world.signedInPhone()];

    await first.account.actions.deleteAccount();
    await second.reconnect();

    expect(second.status).toBe('signedOut');
  });
});
