import type { Page } from '@playwright/test';

import { adventures } from '@/catalogue';
import type { Adventure } from '@/domain/adventure';

import { fillField, tap, tapButtons } from '../support/actions';
import { expireSubscription } from '../support/devControls';
import type { Seed } from '../support/openApp';
import {
  createPickRecord,
  findLongest,
  getAdventureWhere,
  LONGEST_STEP,
  LONGEST_STEP_ADVENTURE,
  LONGEST_TITLE_ADVENTURE,
  SUBSCRIPTION,
} from '../support/sampleData';
import type { ScreenState } from './ScreenState';

function findLongestWord({ title, why, safetyNote, materials, steps }: Adventure): string {
  return findLongest(
    [title, why, safetyNote, ...materials, ...steps].join(' ').split(/[ -]/),
    String,
  );
}

const LONGEST_WORD_ADVENTURE = findLongest(adventures, findLongestWord);
const LONGEST_SAFETY_NOTE_ADVENTURE = findLongest(adventures, ({ safetyNote }) => safetyNote ?? '');
const LINKED_ADVENTURE = getAdventureWhere(({ howToUrl }) => howToUrl);
const PACK_ADVENTURE = getAdventureWhere(({ packId }) => packId);

function createPickSeed(adventure: Adventure, devSettings?: Seed['devSettings']): Seed {
  return { records: [createPickRecord(adventure)], devSettings };
}

async function openFromLibrary(page: Page, { title }: Adventure): Promise<void> {
  await tap(page, 'Library', 'tab');
  await fillField(page, 'Search adventures', title);
  await tap(page, new RegExp(`^${title.replace(/\W/g, '.')},`));
}

async function openGuideStep(page: Page, adventure: Adventure, stepIndex: number): Promise<void> {
  await tapButtons(page, 'Start', 'Guide me step by step');
  const tapCount = stepIndex + (adventure.safetyNote ? 1 : 0);
  await tapButtons(page, ...Array<string>(tapCount).fill('Next'));
}

export const ADVENTURE_STATES: ScreenState[] = [
  {
    name: 'Detail, longest title',
    seed: createPickSeed(LONGEST_TITLE_ADVENTURE),
    navigate: (page) => tap(page, 'Start'),
    expectedText: 'Mark complete',
  },
  {
    name: 'Detail, longest word',
    seed: createPickSeed(LONGEST_WORD_ADVENTURE),
    navigate: (page) => tap(page, 'Start'),
    expectedText: 'Mark complete',
  },
  {
    name: 'Detail, reading the longest step',
    seed: createPickSeed(LONGEST_STEP_ADVENTURE),
    async navigate(page) {
      await page.evaluate((step) => {
        daylarkDev.services.speech.speak = (utterances, { onUtteranceStart }) => {
          onUtteranceStart?.(utterances.findIndex((utterance) => utterance.includes(step)));
          return new Promise(() => {});
        };
      }, LONGEST_STEP);
      await tapButtons(page, 'Start', 'Read aloud');
    },
    expectedText: 'Stop reading',
  },
  {
    name: 'Detail, speech, link and sharing failures',
    seed: createPickSeed(LINKED_ADVENTURE, { shouldFailSharing: true }),
    async navigate(page) {
      await page.evaluate(() => {
        daylarkDev.services.speech.speak = () => Promise.reject(new Error('No voice is installed'));
        daylarkDev.services.browser.openUrl = () =>
          Promise.reject(new Error('No browser is installed'));
      });
      await tapButtons(page, 'Start', /how-to$/, 'Invite someone', 'Read aloud');
    },
    expectedText: 'could not read aloud',
  },
  {
    name: 'Detail, offline',
    seed: createPickSeed(LINKED_ADVENTURE, { isOffline: true }),
    navigate: (page) => tapButtons(page, 'Start', /how-to$/),
    expectedText: 'Needs internet',
  },
  {
    name: 'Detail, hidden',
    navigate: (page) => tapButtons(page, 'Start', 'Don’t suggest this again'),
    expectedText: 'will not suggest this again',
  },
  {
    name: 'Detail, from the Library',
    seed: { devSettings: { entitlement: SUBSCRIPTION } },
    navigate: (page) => openFromLibrary(page, PACK_ADVENTURE),
    expectedText: 'Do this today',
  },
  {
    name: 'Detail, pack locked',
    seed: createPickSeed(LINKED_ADVENTURE, { entitlement: SUBSCRIPTION }),
    async navigate(page) {
      await openFromLibrary(page, PACK_ADVENTURE);
      await expireSubscription(page);
    },
    expectedText: 'Part of Daylark Plus',
  },
  {
    name: 'Guide, longest safety line',
    seed: createPickSeed(LONGEST_SAFETY_NOTE_ADVENTURE),
    navigate: (page) => tapButtons(page, 'Start', 'Guide me step by step'),
    expectedText: 'Safety first',
  },
  {
    name: 'Guide, longest step',
    seed: createPickSeed(LONGEST_STEP_ADVENTURE),
    navigate: (page) =>
      openGuideStep(
        page,
        LONGEST_STEP_ADVENTURE,
        LONGEST_STEP_ADVENTURE.steps.indexOf(LONGEST_STEP),
      ),
    expectedText: LONGEST_STEP,
  },
  {
    name: 'Guide, last step',
    seed: createPickSeed(LONGEST_TITLE_ADVENTURE),
    navigate: (page) =>
      openGuideStep(page, LONGEST_TITLE_ADVENTURE, LONGEST_TITLE_ADVENTURE.steps.length - 1),
    expectedText: /^Finish$/,
  },
];
