import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { unavailableBilling } from '@/adapters/billing';
import { FakeBilling } from '../../../dev/phone/fake-billing';
import { createAccount } from '../support/accounts';
import { launchSignedIn, press, setAppState, setOnline } from '../support/app';
import { serveLibrary, sql } from '../support/server';

serveLibrary();

const UNLOCKED = 'Everything is unlocked. Thank you!';

function openPaywall(options) {
  return launchSignedIn({ path: '/paywall', ...options });
}

describe('acceptance 6: a subscription unlocks content', () => {
  beforeEach(async () => {
    await launchSignedIn({ path: '/library' });
    await press(/^One-move mates.*Locked$/);
    await press('Problem 6, Unsolved, Locked');
    await press('Subscribe');
  });

  test('the user is led back to the collection, which is now open', async () => {
    expect(await screen.findByLabelText('Problem 6, Unsolved')).toBeVisible();
  });

  test("the Library's locks are gone without a restart", async () => {
    await screen.findByLabelText('Problem 6, Unsolved');

    await press('Back');

    await screen.findByText('Three-move mates');
    expect(screen.queryByLabelText(/Locked$/)).toBeNull();
  });
});

describe('the Paywall', () => {
  test("shows the store's price", async () => {
    await openPaywall();

    expect(await screen.findByText('¥600 a month')).toBeVisible();
  });

  test('counts the problems that the Library holds', async () => {
    await openPaywall();

    expect(await screen.findByText('13 tsume problems')).toBeVisible();
  });

  test.each([
    ['Terms', 'https://example.com/terms'],
    ['Privacy', 'https://example.com/privacy'],
  ])('links to %s', async (name, url) => {
    await openPaywall();

    await press(name, 'link');

    expect(openURL).toHaveBeenCalledWith(url);
  });

  test.each([
    ['cancel', 'Subscribe', 'The purchase was cancelled. You were not charged.'],
    ['fail', 'Subscribe', "The store couldn't complete that. Please try again."],
    ['find nothing', 'Restore', 'No active subscription found'],
  ])('stays, with a message, when the store is told to %s', async (command, button, message) => {
    const { billing } = await openPaywall();
    billing.obey(command);

    await press(button);

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('restores an earlier purchase', async () => {
    const { billing } = await openPaywall();
    billing.pay();

    await press('Restore');

    expect(await screen.findByText(UNLOCKED)).toBeOnTheScreen();
  });

  test("does not restore another account's purchase", async () => {
    const billing = new FakeBilling();
    await (await createAccount()).api.post('/v1/entitlement', billing.pay());
    await openPaywall({ billing });

    await press('Restore');

    expect(await screen.findByText(/belongs to another Atamakin account/)).toBeVisible();
  });

  test('completes a purchase whose upload failed, once back online', async () => {
    await openPaywall();
    await setOnline(false);
    await press('Subscribe');
    await screen.findByText(/^Your purchase is safe/);

    await setOnline(true);

    expect(await screen.findByText('Your subscription is active')).toBeVisible();
  });

  test('offers a retry when the store gives no price', async () => {
    const getProduct = () => Promise.reject(new Error('No store'));

    await openPaywall({ billing: { ...unavailableBilling, getProduct } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test("says that subscriptions are not available with the released app's billing", async () => {
    await openPaywall({ billing: unavailableBilling });

    expect(await screen.findByText('Subscriptions are not available yet')).toBeVisible();
  });
});

test('the locks return without a restart when the subscription ends', async () => {
  const { account } = await launchSignedIn({ path: '/library', subscribed: true });
  await screen.findByLabelText(/^One-move mates.*solved$/);
  await sql('update entitlements set active = false where user_id = $1', [account.user.id]);

  await setAppState('active');

  expect(await screen.findByLabelText(/^One-move mates.*Locked$/)).toBeVisible();
});
