import { randomUUID } from 'node:crypto';
import { noteItemId } from '@atamakin/models';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createAccount } from '../support/accounts';
import { launchSignedIn, press } from '../support/app';
import { makeCollection, mateIn1, sampleLibrary } from '../support/sample-library';
import { sql } from '../support/server';

const [{ sfen, solution }] = mateIn1.problems;
const fiveHundred = makeCollection('Five hundred', Array(500).fill([sfen, solution[0]]));
export const largeLibrary = {
  ...sampleLibrary,
  collections: [...sampleLibrary.collections, fiveHundred],
};

export const FIFTY_NOTES = Object.fromEntries(
  Array.from({ length: 50 }, (_, index) => [`Note ${index + 1}`, []]),
);

export function item(problem, tag = 'weak', memo = '') {
  return { problemId: problem.id, tag, memo };
}

export const FULL_NOTE = fiveHundred.problems.map((problem) => item(problem));

/** Makes notes, given as `{ name: items }`, on the account's other device. */
export async function uploadNotes(account, notes) {
  const now = new Date().toISOString();
  const noteCollections = Object.keys(notes).map((name, sortOrder) => ({
    id: randomUUID(),
    name,
    sortOrder,
    createdAt: now,
    updatedAt: now,
  }));
  const noteItems = noteCollections.flatMap(({ id, name }) =>
    notes[name].map((fields, sortOrder) => ({
      ...fields,
      id: noteItemId(id, fields.problemId),
      noteCollectionId: id,
      sortOrder,
      addedAt: now,
      updatedAt: now,
    })),
  );
  await account.api.post('/v1/sync', { noteCollections });
  await account.api.post('/v1/sync', { noteItems });
  return noteCollections;
}

export async function accountWithNotes(notes) {
  const account = await createAccount();
  return { ...account, notes: await uploadNotes(account, notes) };
}

/** Starts the app on the My Note tab, and waits for the notes to arrive. */
export async function openNotes(notes) {
  const account = await accountWithNotes(notes);
  await launchSignedIn({ account, path: '/notes' });
  await screen.findByText(account.notes[0].name);
  return account;
}

/** Opens a note named "Silvers" that holds these items. */
export async function openNote(items) {
  const account = await openNotes({ Silvers: items });
  await press(new RegExp(`^Silvers, ${items.length} item`));
  return account;
}

/** For a control whose name the screen behind the dialog also uses. */
export async function pressInDialog(name, role = 'button') {
  const control = within(screen.UNSAFE_getByType(Modal)).getByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Waits until the account's notes in PostgreSQL have these names, in this order. */
export function expectNotes(account, names) {
  const statement = `select name from note_collections
    where user_id = $1 and deleted_at is null order by sort_order`;
  return waitFor(async () =>
    expect(await sql(statement, [account.user.id])).toEqual(names.map((name) => ({ name }))),
  );
}

/** Waits until the account's note items in PostgreSQL are these. */
export function expectItems(account, items) {
  const statement = `select name as note, problem_id as "problemId", tag, memo
    from note_items item join note_collections note on note.id = note_collection_id
    where note.user_id = $1 and item.deleted_at is null order by item.sort_order`;
  return waitFor(async () => expect(await sql(statement, [account.user.id])).toMatchObject(items));
}
