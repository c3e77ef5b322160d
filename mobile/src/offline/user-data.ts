import type { Settings, User } from '@atamakin/models';
import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import { openPreferences, type Preferences } from '@/stores/preferences';
import { refreshDownloads } from './content/downloads';
import { Library } from './content/library';
import { fetchAhead, forgetFreeLookups } from './content/lookups';
import { Shelf } from './content/shelf';
import type { Device } from './device';
import { openProfile, type Profile } from './profile';
import {
  createNoteActions,
  createNoteItemActions,
  type NoteActions,
  type NoteItemActions,
} from './records/note-actions';
import { createPracticeActions, type PracticeActions } from './records/practice-actions';
import { Records, type RecordsState, type RefusedRow } from './records/records';
import { discardRefused, requeueRefused } from './records/refused-rows';
import { syncRecords } from './records/sync';
import { RetryLoop } from './retry-loop';
import { Saver } from './storage/saver';
import { UserStorage } from './storage/user-storage';
import { Subscription } from './subscription';

/** All that the device holds for one signed-in user, and the loops that keep it in step. */
export interface UserData {
  userId: string;
  /** New each time the data is opened, so that no query outlives the sign-in that made it. */
  queryScope: string;
  records: Records['store'];
  profile: Profile['store'];
  preferences: StoreApi<Preferences>;
  subscription: Subscription;
  library: Library;
  practiceActions: PracticeActions;
  noteActions: NoteActions & NoteItemActions;
  changeSettings(changes: Partial<Settings>): void;
  retryRefused(): void;
  discardRefused(refused: RefusedRow): void;
  /** Answers whether records, settings and the entitlement all reached the server and came back. */
  syncNow(): Promise<boolean>;
  /** Syncs, then refreshes the content on the device. For launch, foreground and reconnection. */
  catchUp(): Promise<void>;
  /** Writes what is left. After it resolves, nothing touches this user's storage. */
  close(): Promise<void>;
}

/** Reads the user's data from the device. It needs no network. */
export async function openUserData(
  device: Device,
  http: AxiosInstance,
  user: User,
): Promise<UserData> {
  const storage = new UserStorage(device.storage, user.id);
  const shelf = new Shelf(storage, device.newId);
  const saver = new Saver(storage, {
    makeRoom: () => shelf.evictOldest(),
    onSaveFailed: device.onSaveFailed,
  });
  const [records, profile, preferences, subscription] = await Promise.all([
    Records.open(storage, saver),
    openProfile(storage, saver, http, user),
    openPreferences(storage, saver),
    Subscription.open(storage, { saver, http, device }),
    shelf.open(),
  ]);
  const library = new Library(
    shelf,
    http,
    () => subscription.store.getState().subscribed,
    device.now,
  );

  const recordsLoop = new RetryLoop(() => syncRecords(records, http));
  const settingsLoop = new RetryLoop(profile.sync);
  const contentLoop = new RetryLoop(async () => {
    await library.refreshLists();
    await fetchAhead(library, problemsToReview(records.store.getState()));
    await refreshDownloads(library);
  });

  async function commit(): Promise<void> {
    await records.commit();
    void recordsLoop.run();
  }

  async function syncNow(): Promise<boolean> {
    const results = await Promise.all([
      recordsLoop.run(),
      settingsLoop.run(),
      subscription.loop.run(),
    ]);
    return !results.includes(false);
  }

  const practiceActions = createPracticeActions(records, device, commit);
  practiceActions.abandonOwnSession();
  subscription.readClock();
  subscription.store.subscribe((now, before) => {
    if (now.subscribed === before.subscribed) return;
    // A subscription that has just run out may have been renewed.
    if (!now.subscribed) void subscription.loop.run();
    else void forgetFreeLookups(library).then(() => contentLoop.run());
  });

  return {
    userId: user.id,
    queryScope: device.newId(),
    records: records.store,
    profile: profile.store,
    preferences,
    subscription,
    library,
    practiceActions,
    noteActions: {
      ...createNoteActions(records, device, commit),
      ...createNoteItemActions(records, device, commit),
    },
    changeSettings(changes) {
      profile.changeSettings(changes);
      void settingsLoop.run();
    },
    retryRefused() {
      requeueRefused(records);
      void commit();
    },
    discardRefused(refused) {
      discardRefused(records, refused);
      void commit();
    },
    syncNow,
    async catchUp() {
      subscription.readClock();
      await syncNow();
      await contentLoop.run();
    },
    async close() {
      for (const loop of [recordsLoop, settingsLoop, contentLoop]) void loop.stop();
      subscription.close();
      await saver.close();
      await shelf.close();
    },
  };
}

/** The problems that a review can ask for: those in a note, and those ever missed. */
function problemsToReview({ attempts, notes }: RecordsState): string[] {
  return Array.from(new Set([...notes.problemIds(), ...attempts.missedProblemIds()]));
}
