import { setImmediate } from 'node:timers/promises';

import { seedStorage } from '@/dev/seedStorage';
import type { Adventure } from '@/domain/adventure';
import type { Completion } from '@/domain/records';
import type { Reflection } from '@/domain/reflection';
import { createAppStore } from '@/store/createAppStore';
import { selectTodayAdventure } from '@/store/selectors';
import { startAppStore } from '@/store/startAppStore';

import { createTestServices, type TestServices } from './createTestServices';

export const EMPTY_REFLECTION: Reflection = { mood: null, enjoyed: null, minutes: 15, note: '' };

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Resolves once the store's effects have run: the test services answer without timers. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

/** One phone's running store. `restart` replaces it with a new one on the same services. */
export class TestStore {
  private store;
  private stop;

  constructor(readonly services: TestServices) {
    this.store = createAppStore(services);
    this.stop = startAppStore(this.store, services);
    stopFunctions.push(() => this.stop());
  }

  get state() {
    return this.store.getState();
  }

  get todayAdventure() {
    return selectTodayAdventure(this.state);
  }

  get todayPick() {
    return this.state.dailyPicks.get(this.state.today);
  }

  async restart() {
    this.stop();
    this.store = createAppStore(this.services);
    this.stop = startAppStore(this.store, this.services);
    await waitUntilIdle();
  }

  /** Returns to the foreground at the local `time`. */
  async resumeAt(time: string | Date) {
    this.services.setNow(time);
    await this.state.resume();
    await waitUntilIdle();
  }

  /** Saves a completion, by default of today's adventure, and resolves to its new milestones. */
  async complete({
    id = this.services.generateId(),
    date = this.state.today,
    adventure = this.todayAdventure as Adventure,
    ...reflection
  }: { id?: string; date?: string; adventure?: Adventure } & Partial<Reflection> = {}) {
    const milestones = await this.state.completeAdventure({
      id,
      date,
      adventure,
      reflection: { ...EMPTY_REFLECTION, ...reflection },
    });
    await waitUntilIdle();
    return milestones;
  }

  /** Fails the next write to a storage key that contains `keyPart`. */
  failNextWrite(keyPart = '') {
    const { storage } = this.services;
    storage.beforeWrite = (key) => {
      if (!key.includes(keyPart)) return;
      storage.beforeWrite = () => {};
      throw new Error('Simulated write failure');
    };
  }
}

/** Starts a store on the storage as it is: a fresh install unless the test has filled it. */
export async function launchTestStore(services = createTestServices()): Promise<TestStore> {
  const testStore = new TestStore(services);
  await waitUntilIdle();
  return testStore;
}

/** Starts the store of a guest who has finished Onboarding and has `completions`. */
export async function startTestStore({
  completions = [] as Completion[],
  services = createTestServices(),
} = {}): Promise<TestStore> {
  await seedStorage(
    services.storage,
    completions.map((data) => ({ type: 'completion', data })),
  );
  return launchTestStore(services);
}
