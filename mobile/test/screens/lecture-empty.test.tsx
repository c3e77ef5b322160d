import { screen } from '@testing-library/react-native';
import { launchSignedIn, press } from '../support/app';
import { sampleLibrary } from '../support/sample-library';
import { serveLibrary, sql } from '../support/server';

serveLibrary({ ...sampleLibrary, columns: [] });

afterEach(() => sql('delete from columns'));

test('says that there are no columns yet', async () => {
  await launchSignedIn({ path: '/lecture' });

  expect(await screen.findByText('No columns yet')).toBeVisible();
});

test('finds a column that an editor adds at the console', async () => {
  await launchSignedIn({ path: '/lecture' });
  await screen.findByText('No columns yet');
  await sql(`insert into columns (title, body) values ('Castles', 'Move the king first.')`);

  await press('Check again');

  expect(await screen.findByText('Castles')).toBeVisible();
});
