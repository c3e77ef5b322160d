import { screen } from '@testing-library/react-native';
import { launchSignedIn, press } from '../support/app';
import { freeThree } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { startCountIn, startDrill } from './drill-support';

serveLibrary();

const frontScreen = () => screen.UNSAFE_root.findAllByType('RNSScreen').at(-1);

beforeEach(() => launchSignedIn({ path: `/time-attack/${freeThree.id}` }));

describe("iOS's back swipe", () => {
  test('is off during a drill', async () => {
    await startDrill();

    expect(frontScreen()).toHaveProp('gestureEnabled', false);
  });

  test('is on again back at the setup', async () => {
    await startCountIn();

    await press('Back');

    expect(frontScreen()).toHaveProp('gestureEnabled', true);
  });
});
