import type { Credentials, PlatformCredentials, SignedIn } from '@atamakin/models';
import { createStore } from 'zustand/vanilla';
import type { TokenStore } from '@/adapters/token-store';
import { createHttp } from '@/configs/axios';
import type { Device } from '@/offline/device';
import { forgetSignIn, recallSignIn, rememberSignIn } from '@/offline/storage/remembered-sign-in';
import { UserStorage } from '@/offline/storage/user-storage';
import { openUserData, type UserData } from '@/offline/user-data';
import * as service from '@/services/account';
import { errorCodeOf } from '@/services/api-error';

/** `expired`: the server refused the token. `unreadable`: the device's storage could not be read. */
export type SignedOutReason = 'expired' | 'deleted' | 'unreadable';

export interface AccountState {
  status: 'starting' | 'signedOut' | 'signedIn';
  /** Null when nobody was signed in, or the user chose to sign out. */
  signedOutReason: SignedOutReason | null;
  /** It stays, closed, after signing out, for the screens that are still leaving. */
  userData: UserData | null;
}

/** What needs the server rejects with an `ApiError`. */
export interface AccountActions {
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** A single-use value for the platform's sign-in to put in its identity token. */
  requestNonce(): Promise<string>;
  signInWithPlatform(credentials: PlatformCredentials): Promise<void>;
  /** Works offline. Records that are still waiting stay on the device for this user's return. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface AccountNeeds extends Device {
  apiUrl: string;
  tokenStore: TokenStore;
}

interface OpenSignIn {
  token: string;
  userData: UserData;
  requests: AbortController;
  /** A request for deletion got no reply, so a 401 is how this phone learns that it arrived. */
  mayBeDeleted?: boolean;
}

/** Who is signed in on this phone. */
export class Account {
  readonly store = createStore<AccountState>(() => ({
    status: 'starting',
    signedOutReason: null,
    userData: null,
  }));
  readonly actions: AccountActions;
  private readonly needs: AccountNeeds;
  private current: OpenSignIn | null = null;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(needs: AccountNeeds) {
    this.needs = needs;
    const http = createHttp(needs.apiUrl);
    this.actions = {
      signUp: async (credentials) => this.enter(await service.signUp(http, credentials)),
      signIn: async (credentials) => this.enter(await service.signIn(http, credentials)),
      requestNonce: () => service.requestNonce(http),
      signInWithPlatform: async (credentials) =>
        this.enter(await service.signInWithPlatform(http, credentials)),
      signOut: () => this.signOut(),
      deleteAccount: () => this.deleteAccount(),
    };
  }

  /** Opens the remembered user's data, with no need for a network. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      try {
        const signedIn = await recallSignIn(this.needs);
        if (signedIn) await this.open(signedIn);
        else this.store.setState({ status: 'signedOut' });
      } catch {
        this.store.setState({ status: 'signedOut', signedOutReason: 'unreadable' });
      }
    });
  }

  /** Ends all work, as closing the app does. The user stays signed in for the next start. */
  stop(): Promise<void> {
    return this.inTurn(() => this.close());
  }

  private enter(signedIn: SignedIn): Promise<void> {
    return this.inTurn(async () => {
      await this.close();
      await rememberSignIn(this.needs, signedIn).catch(this.needs.onSaveFailed);
      await this.open(signedIn);
    });
  }

  private signOut(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.current) return;
      const http = createHttp(this.needs.apiUrl, { token: this.current.token });
      await this.leave(null);
      // Offline, the token cannot be revoked. It is gone from the phone, and expires by itself.
      service.signOut(http).catch(() => undefined);
    });
  }

  private deleteAccount(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.current) return;
      const { token } = this.current;
      try {
        await service.requestDeletion(createHttp(this.needs.apiUrl, { token }));
      } catch (error) {
        const code = errorCodeOf(error);
        if (code === 'signedOut' && this.current.mayBeDeleted) return this.erase(this.current);
        if (code === 'unreachable') this.current.mayBeDeleted = true;
        if (code === 'signedOut') await this.leave('expired');
        throw error;
      }
      await this.erase(this.current);
    });
  }

  /** A 401 for a token that has since been replaced signs nobody out. */
  private expire(token: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.current?.token !== token) return;
      if (this.current.mayBeDeleted) await this.erase(this.current);
      else await this.leave('expired');
    });
  }

  private async open({ token, user }: SignedIn): Promise<void> {
    const requests = new AbortController();
    const onSignedOut = (): void => void this.expire(token);
    const http = createHttp(this.needs.apiUrl, { token, signal: requests.signal, onSignedOut });
    const userData = await openUserData(this.needs, http, user);
    this.current = { token, userData, requests };
    this.store.setState({ status: 'signedIn', signedOutReason: null, userData });
    void userData.catchUp();
  }

  private async erase({ userData }: OpenSignIn): Promise<void> {
    await this.close();
    const storage = new UserStorage(this.needs.storage, userData.userId);
    await storage.wipe().catch(this.needs.onSaveFailed);
    await this.leave('deleted');
  }

  private async leave(signedOutReason: SignedOutReason | null): Promise<void> {
    await this.close();
    await forgetSignIn(this.needs);
    this.store.setState({ status: 'signedOut', signedOutReason });
  }

  private async close(): Promise<void> {
    const closing = this.current;
    this.current = null;
    closing?.requests.abort();
    await closing?.userData.close();
  }

  /** Changes run one at a time, so a user's storage is never open twice. */
  private inTurn(change: () => Promise<void>): Promise<void> {
    const done = this.lastChange.then(change);
    this.lastChange = done.catch(() => undefined);
    return done;
  }
}
