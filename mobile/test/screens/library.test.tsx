import { screen } from '@testing-library/react-native';
import { launchApp, launchSignedIn, press, quitApp, setOnline } from '../support/app';
import { createAccount } from '../support/accounts';
import { serveLibrary, sql } from '../support/server';

serveLibrary();

describe('Library', () => {
  test("shows a collection's size and progress", async () => {
    await launchSignedIn({ path: '/library' });

    expect(await screen.findByLabelText('First mates, 3 problems, 0 of 3 solved')).toBeVisible();
  });

  test('locks a premium collection for a free user', async () => {
    await launchSignedIn({ path: '/library' });

    expect(await screen.findByLabelText(/^One-move mates.*Locked$/)).toBeVisible();
  });

  test('lists tesuji apart from tsume', async () => {
    await launchSignedIn({ path: '/library' });

    await press('Tesuji', 'radio');

    expect(await screen.findByText('Forks')).toBeVisible();
    expect(screen.queryByText('First mates')).toBeNull();
  });

  test('marks every collection as on the phone after downloading everything', async () => {
    await launchSignedIn({ path: '/library' });

    await press('Download everything');

    await screen.findByText('Everything you can open is on this phone');
    expect(screen.getAllByText('On this phone')).toHaveLength(3);
  });

  test('opens from the device with no signal', async () => {
    await launchSignedIn({ path: '/library' });
    await screen.findByText('First mates');
    await quitApp();
    await setOnline(false);

    await launchApp({ path: '/library' });

    expect(await screen.findByText('First mates')).toBeVisible();
  });

  test('says that it is offline when it was never loaded', async () => {
    const account = await createAccount();
    await setOnline(false);

    await launchSignedIn({ account, path: '/library' });

    expect(await screen.findByText("You're offline")).toBeVisible();
  });

  test('shows a licensed collection that an editor adds at the console', async () => {
    await sql(
      `insert into collections (kind, origin, title) values ('tesuji', 'licensed', 'New book')`,
    );
    await launchSignedIn({ path: '/library' });

    await press('Tesuji', 'radio');

    expect(await screen.findByText('New book')).toBeVisible();
  });
});
