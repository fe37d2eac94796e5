import { array, boolean, number, object, string } from 'yup';

import { EFFORTS, KINDS, type Adventure, type Effort } from '@/domain/adventure';

import { adventures, packs } from './index';
import knownTags from './tags.json';

const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

const adventureSchema = object({
  id: string().required().matches(SLUG_PATTERN),
  title: string().required().trim(),
  kind: string().required().oneOf(KINDS),
  effort: string().required().oneOf(EFFORTS),
  minutes: number().required().integer(),
  why: string().required().trim(),
  materials: array(string().required().trim()).required(),
  steps: array(string().required().trim()).required(),
  safetyNote: string().min(1).trim().nullable().defined(),
  howToUrl: string().url().nullable().defined(),
  howToFormat: string().oneOf(['video', 'guide']).nullable().defined(),
  packId: string().min(1).nullable().defined(),
  tags: array(string().required()).required(),
  illustrationId: string().required(),
  isSeated: boolean().required(),
  isAtHome: boolean().required(),
})
  .noUnknown()
  .strict();

const packSchema = object({
  id: string().required().matches(SLUG_PATTERN),
  name: string().required().trim(),
  description: string().required().trim(),
  premium: boolean().required(),
  illustrationId: string().required(),
  kind: string().required().oneOf(KINDS),
})
  .noUnknown()
  .strict();

/** Returns ids instead of records, so that a failed assertion names the entries to fix. */
function findIds(predicate: (adventure: Adventure) => boolean): string[] {
  return adventures.filter(predicate).map((adventure) => adventure.id);
}

function findDuplicates(values: readonly string[]): string[] {
  const normalizedValues = values.map((value) => value.toLowerCase());
  return normalizedValues.filter((value, index) => normalizedValues.indexOf(value) !== index);
}

function findLongWords(texts: readonly string[], maxLength: number): string[] {
  return texts
    .flatMap((text) => text.split(/\s+/))
    .map((word) => word.replace(/^\p{P}+|\p{P}+$/gu, ''))
    .filter((word) => word.length > maxLength);
}

const titles = [...adventures.map(({ title }) => title), ...packs.map(({ name }) => name)];
const bodyTexts = [
  ...adventures.flatMap(({ why, materials, steps, safetyNote }) => [
    why,
    ...materials,
    ...steps,
    safetyNote ?? '',
  ]),
  ...packs.map(({ description }) => description),
];

describe('schema', () => {
  it('accepts every adventure', () => {
    expect(findIds((adventure) => !adventureSchema.isValidSync(adventure))).toEqual([]);
  });

  it('accepts every pack', () => {
    expect(packs.filter((pack) => !packSchema.isValidSync(pack))).toEqual([]);
  });
});

describe('core adventures', () => {
  const coreAdventures = adventures.filter(({ packId }) => packId === null);

  it('has 240 entries', () => {
    expect(coreAdventures).toHaveLength(240);
  });

  describe.each([
    { kind: 'physical', minSeatedAtHomeCount: 12 },
    { kind: 'mental', minSeatedAtHomeCount: 15 },
    { kind: 'social', minSeatedAtHomeCount: 15 },
    { kind: 'creative', minSeatedAtHomeCount: 15 },
  ])('$kind', ({ kind, minSeatedAtHomeCount }) => {
    function getGroup(effort: Effort): Adventure[] {
      return coreAdventures.filter((entry) => entry.kind === kind && entry.effort === effort);
    }

    it.each(EFFORTS)('has 20 %s entries', (effort) => {
      expect(getGroup(effort)).toHaveLength(20);
    });

    it.each(EFFORTS)(
      `has at least ${minSeatedAtHomeCount} seated, at-home %s entries`,
      (effort) => {
        const seatedAtHome = getGroup(effort).filter((entry) => entry.isSeated && entry.isAtHome);

        expect(seatedAtHome.length).toBeGreaterThanOrEqual(minSeatedAtHomeCount);
      },
    );
  });
});

describe('packs', () => {
  it('lists the four packs in display order', () => {
    expect(packs.map(({ id }) => id)).toEqual(['garden', 'memoir', 'quiet', 'grandkids']);
  });

  it('marks every pack as premium', () => {
    expect(packs.filter(({ premium }) => !premium)).toEqual([]);
  });

  it('limits descriptions to 110 characters', () => {
    expect(packs.filter(({ description }) => description.length > 110)).toEqual([]);
  });

  it('has a pack for every packId', () => {
    const packIds = packs.map(({ id }) => id);

    expect(findIds(({ packId }) => packId !== null && !packIds.includes(packId))).toEqual([]);
  });

  describe.each(packs)('$id', ({ id }) => {
    const packAdventures = adventures.filter(({ packId }) => packId === id);

    it('has 24 entries', () => {
      expect(packAdventures).toHaveLength(24);
    });

    it('covers every effort', () => {
      expect(new Set(packAdventures.map(({ effort }) => effort))).toEqual(new Set(EFFORTS));
    });

    it('covers at least three kinds', () => {
      expect(new Set(packAdventures.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(3);
    });
  });
});

describe('uniqueness', () => {
  it.each(['id', 'title', 'why'] as const)('repeats no %s', (field) => {
    expect(findDuplicates(adventures.map((adventure) => adventure[field]))).toEqual([]);
  });

  it('repeats no step', () => {
    expect(findDuplicates(adventures.flatMap(({ steps }) => steps))).toEqual([]);
  });

  it('repeats no safety note', () => {
    expect(findDuplicates(adventures.flatMap(({ safetyNote }) => safetyNote ?? []))).toEqual([]);
  });
});

describe('text', () => {
  it('limits titles to 32 characters', () => {
    expect(findIds(({ title }) => title.length > 32)).toEqual([]);
  });

  it('limits why lines to 100 characters', () => {
    expect(findIds(({ why }) => why.length > 100)).toEqual([]);
  });

  it('keeps each why line to one sentence', () => {
    expect(findIds(({ why }) => /[.!?] /.test(why))).toEqual([]);
  });

  it('has three to six steps in each adventure', () => {
    expect(findIds(({ steps }) => steps.length < 3 || steps.length > 6)).toEqual([]);
  });

  it('limits steps to 160 characters', () => {
    expect(findIds(({ steps }) => steps.some((step) => step.length > 160))).toEqual([]);
  });

  // Longer words break mid-word at the largest text size on a narrow screen.
  it('limits words in titles to 12 characters', () => {
    expect(findLongWords(titles, 12)).toEqual([]);
  });

  it('limits words in body text to 14 characters', () => {
    expect(findLongWords(bodyTexts, 14)).toEqual([]);
  });

  it('uses typographic apostrophes and quotation marks', () => {
    expect([...titles, ...bodyTexts].filter((text) => /['"]/.test(text))).toEqual([]);
  });

  it('avoids the words that the app never uses', () => {
    const excludedWordPattern = /\b(seniors?|elderly|failed|missed|sync)\b/i;

    expect([...titles, ...bodyTexts].filter((text) => excludedWordPattern.test(text))).toEqual([]);
  });
});

describe('minutes', () => {
  it.each([
    { effort: 'gentle', min: 5, max: 15 },
    { effort: 'steady', min: 15, max: 30 },
    { effort: 'challenge', min: 25, max: 60 },
  ])('keeps $effort adventures between $min and $max', ({ effort, min, max }) => {
    expect(
      findIds((entry) => entry.effort === effort && (entry.minutes < min || entry.minutes > max)),
    ).toEqual([]);
  });
});

describe('safety', () => {
  it('gives every physical adventure a safety note', () => {
    expect(findIds(({ kind, safetyNote }) => kind === 'physical' && !safetyNote)).toEqual([]);
  });
});

describe('tags', () => {
  it('uses only tags from tags.json', () => {
    expect(findIds(({ tags }) => tags.some((tag) => !knownTags.includes(tag)))).toEqual([]);
  });

  it('uses every tag in tags.json', () => {
    const usedTags = new Set(adventures.flatMap(({ tags }) => tags));

    expect(knownTags.filter((tag) => !usedTags.has(tag))).toEqual([]);
  });

  it('gives each adventure two or three tags', () => {
    expect(findIds(({ tags }) => tags.length < 2 || tags.length > 3)).toEqual([]);
  });

  it('repeats no tag within an adventure', () => {
    expect(findIds(({ tags }) => findDuplicates(tags).length > 0)).toEqual([]);
  });
});

describe('how-to links', () => {
  it('links at least 100 adventures', () => {
    expect(findIds(({ howToUrl }) => howToUrl !== null).length).toBeGreaterThanOrEqual(100);
  });

  it('uses https for every link', () => {
    expect(findIds(({ howToUrl }) => howToUrl?.startsWith('https://') === false)).toEqual([]);
  });

  it('sets howToFormat exactly when howToUrl is set', () => {
    expect(findIds((entry) => (entry.howToUrl === null) !== (entry.howToFormat === null))).toEqual(
      [],
    );
  });
});
