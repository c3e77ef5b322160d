import type { Settings, User } from '@atamakin/models';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { fetchUser, uploadSettings } from '@/services/account';
import type { Saver } from './storage/saver';
import { StoredValue } from './storage/stored-value';
import type { UserStorage } from './storage/user-storage';

interface ProfileState {
  user: User;
  /** Settings changed here that the server does not have yet. `user` already shows them. */
  unsent: Partial<Settings> | null;
}

export interface Profile {
  store: StoreApi<ProfileState>;
  changeSettings(changes: Partial<Settings>): void;
  /** Sends only the settings that changed here, so another device's other changes survive. */
  sync(): Promise<void>;
}

/** `signedInAs` serves until the device has a profile of its own for this user. */
export async function openProfile(
  storage: UserStorage,
  saver: Saver,
  http: AxiosInstance,
  signedInAs: User,
): Promise<Profile> {
  const stored = await StoredValue.open<ProfileState>(storage, 'profile', {
    user: signedInAs,
    unsent: null,
  });
  const store = createStore(() => stored.value);
  saver.track(stored);

  function update(base: User, unsent: ProfileState['unsent']): void {
    const user = { ...base, ...unsent };
    if (unsent === stored.value.unsent && shallow(user, stored.value.user)) return;
    stored.value = { user, unsent };
    store.setState(stored.value);
    void saver.save();
  }

  return {
    store,
    changeSettings: (changes) => update(stored.value.user, { ...stored.value.unsent, ...changes }),
    async sync() {
      const sent = stored.value.unsent;
      const user = sent ? await uploadSettings(http, sent) : await fetchUser(http);
      const { unsent } = stored.value;
      update(user, unsent === sent ? null : unsent);
    },
  };
}
