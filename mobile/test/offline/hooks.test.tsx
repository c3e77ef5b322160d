import { addDays, utcDayOf } from '@atamakin/models';
import { act, waitFor } from '@testing-library/react-native';
import { useCollectionProblems } from '@/hooks/useCollections';
import { useColumn } from '@/hooks/useColumns';
import { useDaily } from '@/hooks/useDailies';
import { useDownloadAll, useDownloadedCollectionIds } from '@/hooks/useDownloads';
import { usePracticeActions } from '@/hooks/usePracticeActions';
import { useProblem } from '@/hooks/useProblems';
import { useSolvedCounts } from '@/hooks/useProgress';
import { useSubscription } from '@/hooks/useSubscription';
import { FakeBilling } from '../../../dev/phone/fake-billing';
import { createAccount } from '../support/accounts';
import { quitApp, setAppState, setOnline } from '../support/app';
import { forks, freeThree, mateIn1, premiumColumn } from '../support/sample-library';
import { serveLibrary, sql } from '../support/server';
import { expectToBecome, renderDataHook } from './support/render-data-hook';

serveLibrary();

const [problem] = freeThree.problems;
const sixth = mateIn1.problems[5];
const today = utcDayOf(new Date());

describe('offline', () => {
  test('a problem of an opened collection is ready after a cold start', async () => {
    const account = await createAccount();
    const opened = await renderDataHook(account, () => useCollectionProblems(freeThree.id));
    await expectToBecome(opened, { status: 'ready' });
    await quitApp();
    await setOnline(false);

    const result = await renderDataHook(account, () => useProblem(problem.id));

    await expectToBecome(result, { status: 'ready', data: { sfen: problem.sfen } });
  });

  test('a daily that is not downloaded is offline, not unscheduled', async () => {
    const account = await createAccount();
    await setOnline(false);

    const result = await renderDataHook(account, () => useDaily(today, 'beginner'));

    await expectToBecome(result, { status: 'offline' });
  });

  test('a problem that is not downloaded arrives when the network does', async () => {
    const account = await createAccount();
    await setOnline(false);
    const result = await renderDataHook(account, () => useProblem(problem.id));
    await expectToBecome(result, { status: 'offline' });

    await setOnline(true);

    await expectToBecome(result, { status: 'ready' });
  });
});

describe('subscribing', () => {
  async function renderWithPurchase(useContent) {
    const result = await renderDataHook(await createAccount(), () => ({
      ...useContent(),
      ...useSubscription(),
    }));
    const subscribe = () => act(() => result.current.submitProof(new FakeBilling().pay()));
    return { result, subscribe };
  }

  test('opens a locked problem without a restart', async () => {
    const { result, subscribe } = await renderWithPurchase(() => useProblem(sixth.id));
    await expectToBecome(result, { status: 'locked' });

    await subscribe();

    await expectToBecome(result, { status: 'ready', data: { sfen: sixth.sfen } });
  });

  test('opens a locked column without a restart', async () => {
    const { result, subscribe } = await renderWithPurchase(() => useColumn(premiumColumn.id));
    await expectToBecome(result, { status: 'locked' });

    await subscribe();

    await expectToBecome(result, { status: 'ready', data: { body: premiumColumn.body } });
  });

  test("brings the rest of a collection's problems", async () => {
    const { result, subscribe } = await renderWithPurchase(() => useCollectionProblems(mateIn1.id));
    await waitFor(() => expect(result.current.data).toHaveLength(5));

    await subscribe();

    await waitFor(() => expect(result.current.data).toHaveLength(7));
  });
});

test('a day with nothing scheduled is none', async () => {
  const result = await renderDataHook(await createAccount(), () =>
    useDaily(addDays(today, -400), 'beginner'),
  );

  await expectToBecome(result, { status: 'none' });
});

test('a problem that does not exist is an error', async () => {
  const result = await renderDataHook(await createAccount(), () => useProblem('mistyped'));

  await expectToBecome(result, { status: 'error' });
});

test("an editor's change shows when the app comes to the foreground", async () => {
  const result = await renderDataHook(await createAccount(), () => useCollectionProblems(forks.id));
  await expectToBecome(result, { status: 'ready' });
  await sql("update problems set hint = 'Edited' where collection_id = $1", [forks.id]);

  await setAppState('active');

  await expectToBecome(result, { data: [{ hint: 'Edited' }] });
});

test('downloading everything puts every collection on the device', async () => {
  const result = await renderDataHook(await createAccount(), () => ({
    download: useDownloadAll(),
    onDevice: useDownloadedCollectionIds(),
  }));

  await act(() => result.current.download.start());

  expect(result.current.onDevice.size).toBe(4);
});

test("a saved attempt shows in its collection's solved count", async () => {
  const result = await renderDataHook(await createAccount(), () => ({
    ...usePracticeActions(),
    counts: useSolvedCounts(),
  }));

  await act(() =>
    result.current.saveAttempt({
      problemId: problem.id,
      mode: 'normal',
      result: 'correct',
      timeMs: 1,
    }),
  );

  await waitFor(() => expect(result.current.counts.get(freeThree.id)).toBe(1));
});
