import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { unavailableBilling } from '@/adapters/billing';
import { Account } from '@/stores/account';
import { fakeIdentityToken, fakeReceipt } from '../../../../dev/server/fake-formats';
import { FREE, PROBLEM } from './content';
import { Disk } from './disk';
import { Link } from './link';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** The app's whole data layer on a simulated phone. */
export class Phone {
  disk = new Disk();
  token = null;
  billing = { ...unavailableBilling };
  clockSkewMs = 0;
  failureNotices = 0;
  link: Link;
  account: Account;

  constructor(
    app,
    private clock,
  ) {
    this.link = new Link(app);
  }

  get status() {
    return this.account.store.getState().status;
  }

  get data() {
    return this.account.store.getState().userData;
  }

  get records() {
    return this.data.records.getState();
  }

  get notes() {
    return this.data.noteActions;
  }

  get noteNames() {
    return this.records.notes.collections.map(({ name }) => name);
  }

  get subscribed() {
    return this.data.subscription.store.getState().subscribed;
  }

  async launch() {
    this.account = new Account({
      apiUrl: this.link.url,
      storage: this.disk,
      billing: this.billing,
      tokenStore: {
        get: async () => this.token,
        set: async (token) => void (this.token = token),
        clear: async () => void (this.token = null),
      },
      now: () => new Date(this.clock().getTime() + this.clockSkewMs),
      newId: randomUUID,
      onSaveFailed: () => (this.failureNotices += 1),
    });
    await this.account.start();
    await this.settle();
  }

  /** Kills the app, so that it gets no chance to write anything more, and launches it again. */
  async restart() {
    this.disk = new Disk(new Map(this.disk.rows));
    await this.account.stop();
    await this.launch();
  }

  async signIn(sub) {
    const nonce = await this.account.actions.requestNonce();
    const identityToken = fakeIdentityToken({ sub, nonce });
    await this.account.actions.signInWithPlatform({ provider: 'apple', nonce, identityToken });
    await this.settle();
  }

  /** Resolves once the app has nothing left to do but wait for a timer or a held reply. */
  async settle() {
    do await nextTurn();
    while (this.link.inFlight > 0);
  }

  async reconnect() {
    this.link.mend();
    await this.data.catchUp();
    await this.settle();
  }

  async solve(fields = {}) {
    const attempt = { problemId: PROBLEM.id, mode: 'normal', result: 'correct', timeMs: 1000 };
    const saved = await this.data.practiceActions.saveAttempt({ ...attempt, ...fields });
    await this.settle();
    return saved;
  }

  startDrill() {
    const settings = { order: 'sequential', answerSec: 10, displaySec: null, total: 3 };
    return this.data.practiceActions.startSession({
      mode: 'timeAttack',
      collectionId: FREE.id,
      ...settings,
    });
  }

  addToNote(note, problem = PROBLEM, memo = '') {
    return this.notes.addItem(note.id, { problemId: problem.id, tag: 'weak', memo });
  }

  proofLasting(milliseconds, purchaseId = randomUUID()) {
    const expiresAt = new Date(this.clock().getTime() + milliseconds).toISOString();
    return {
      store: 'appStore',
      receipt: fakeReceipt({ purchaseId, productId: 'monthly', expiresAt }),
    };
  }

  async subscribe(proof = this.proofLasting(30 * DAY_MS)) {
    const outcome = await this.data.subscription.submitProof(proof);
    await this.settle();
    return outcome;
  }

  async switchOff() {
    await this.account.stop();
    await this.settle();
    this.link.close();
  }
}
