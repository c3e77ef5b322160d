import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { refusal, signUp, type Client } from '../support/client';
import { NOW } from '../support/content';
import { aProof, minutesFromNow } from '../support/records';

const redeem = (client: Client, proof: object) => client.post('/v1/entitlement', proof);
const entitlementOf = async (client: Client) => (await client.get('/v1/entitlement')).body;

describeContract('entitlements', (api) => {
  test('a new user has none', async () => {
    expect(await entitlementOf(await signUp(api.app))).toBeNull();
  });

  test('stores what the verifier found, not what the app claims', async () => {
    const learner = await signUp(api.app);

    await redeem(learner, { ...aProof(), expiresAt: '2099-01-01T00:00:00.000Z' });

    expect(await entitlementOf(learner)).toEqual({
      userId: learner.user.id,
      active: true,
      productId: 'monthly',
      expiresAt: minutesFromNow(60),
      source: 'store',
      updatedAt: NOW,
    });
  });

  test('refuses a proof that the verifier does not accept', async () => {
    const reply = await redeem(await signUp(api.app), { store: 'playStore', receipt: 'made up' });

    expect(reply).toMatchObject(refusal(422, 'proofRefused'));
  });

  test('stores a lapsed purchase as inactive', async () => {
    const { body } = await redeem(await signUp(api.app), aProof({ expiresAt: minutesFromNow(-1) }));

    expect(body.active).toBe(false);
  });

  test.each([
    ['a renewal extends it', 60, 120],
    ['an old receipt does not shorten it', 120, 60],
  ])('%s', async (purchaseId, first, second) => {
    const learner = await signUp(api.app);
    await redeem(learner, aProof({ purchaseId, expiresAt: minutesFromNow(first) }));

    const { body } = await redeem(
      learner,
      aProof({ purchaseId, expiresAt: minutesFromNow(second) }),
    );

    expect(body.expiresAt).toBe(minutesFromNow(120));
  });

  test('one proof cannot unlock two accounts', async () => {
    const [friend, proof] = [await signUp(api.app), aProof()];
    await redeem(await signUp(api.app), proof);

    expect(await redeem(friend, proof)).toMatchObject(refusal(409, 'proofInUse'));
    expect(await entitlementOf(friend)).toBeNull();
  });

  test('one of two accounts that send a proof at the same moment gets it', async () => {
    const [rivals, proof] = [[await signUp(api.app), await signUp(api.app)], aProof()];

    const replies = await Promise.all(rivals.map((rival) => redeem(rival, proof)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a deleted account's purchase can be restored to a new one", async () => {
    const [leaver, proof] = [await signUp(api.app), aProof()];
    await redeem(leaver, proof);
    await leaver.deleteAccount();

    const { body } = await redeem(await signUp(api.app), proof);

    expect(body.active).toBe(true);
  });
});
