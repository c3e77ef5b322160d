import { buildApp } from '@atamakin/server/app';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { createDevServices } from '../../../../dev/server/dev-server';
import { createMemoryRepositories } from '../../../../dev/server/memory/repositories';
import { CONTENT, TODAY } from './content';
import { Phone } from './phone';

/** The real server on in-memory repositories, a clock that all share, and phones that use them. */
class World {
  app;
  repositories = createMemoryRepositories(CONTENT);
  private user = randomUUID();
  private time = Date.parse(`${TODAY}T09:00:00.000Z`);
  private phones: Phone[] = [];

  clock = () => new Date(this.time);

  /** Moves the clocks on, and fires the timers that fall due. */
  async wait(milliseconds) {
    this.time += milliseconds;
    await vi.advanceTimersByTimeAsync(Math.min(milliseconds, 60_000));
    for (const phone of this.phones) await phone.settle();
  }

  async freshInstall() {
    const phone = new Phone(this.app, this.clock);
    this.phones.push(phone);
    await phone.launch();
    return phone;
  }

  /** Each call in one test gives another phone of the same user. */
  async signedInPhone() {
    const phone = await this.freshInstall();
    await this.signIn(phone);
    return phone;
  }

  signIn(phone) {
    return phone.signIn(this.user);
  }

  /** The server forgets the users too, or it would slow down over thousands of schedules. */
  async reset() {
    const { accounts } = this.repositories;
    const now = this.clock().toISOString();
    for (const phone of this.phones.splice(0)) {
      await phone.switchOff();
      const user = await accounts.findUser(phone.data?.userId);
      if (user) await accounts.requestDeletion(user.id, now);
    }
    await accounts.purge(now);
    this.user = randomUUID();
    this.time = Date.parse(`${TODAY}T09:00:00.000Z`);
  }
}

export function setUpWorld() {
  const world = new World();
  beforeAll(async () => {
    world.app = await buildApp(createDevServices(world.repositories, { clock: world.clock }));
    await world.app.ready();
  });
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
  afterEach(async () => {
    await world.reset();
    vi.useRealTimers();
  });
  afterAll(() => world.app.close());
  return world;
}
