import { stemmer } from 'stemmer';

import {
  type Adventure,
  type Effort,
  isSuitable,
  type Kind,
  type SuitabilityFilters,
} from './adventure';

export const DURATIONS = ['short', 'medium', 'long'] as const;
export type Duration = (typeof DURATIONS)[number];

export interface SearchCriteria {
  query: string;
  /** Empty matches every kind. */
  kinds: readonly Kind[];
  effort: Effort | null;
  duration: Duration | null;
}

interface AdventureWords {
  titleWords: string[];
  allWords: string[];
}

const wordCache = new WeakMap<Adventure, AdventureWords>();

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`ʼ]/g, '')
    .split(/[\s.,;:!?"“”–—-]+/)
    .filter(Boolean);
}

/** A bracket in a query is text, so a word beside one is indexed both with and without it. */
function listIndexedWords(text: string): string[] {
  return splitWords(text).flatMap((word) => [...new Set([word, word.replace(/[()]/g, '')])]);
}

function getWords(adventure: Adventure): AdventureWords {
  let words = wordCache.get(adventure);
  if (!words) {
    const titleWords = listIndexedWords(adventure.title);
    const otherWords = listIndexedWords([adventure.why, ...adventure.tags].join(' '));
    words = { titleWords, allWords: [...titleWords, ...otherWords] };
    wordCache.set(adventure, words);
  }
  return words;
}

/** Matches a word that starts with `term` (still being typed) or has its stem ("walking"). */
function createTermMatcher(term: string): (word: string) => boolean {
  const stem = stemmer(term);
  // The prefix test spares stemming the whole catalogue on each keystroke.
  const stemPrefix = stem.slice(0, -1);
  return (word) => word.startsWith(term) || (word.startsWith(stemPrefix) && stemmer(word) === stem);
}

function getDuration({ minutes }: Adventure): Duration {
  if (minutes <= 15) return 'short';
  return minutes <= 30 ? 'medium' : 'long';
}

/** Returns `adventures` with the suitable ones first, otherwise in their given order. */
export function sortSuitableFirst(
  adventures: readonly Adventure[],
  filters: SuitabilityFilters,
): Adventure[] {
  return [
    ...adventures.filter((adventure) => isSuitable(adventure, filters)),
    ...adventures.filter((adventure) => !isSuitable(adventure, filters)),
  ];
}

/** Returns the matching adventures, title matches first. */
export function searchAdventures(
  adventures: readonly Adventure[],
  { query, kinds, effort, duration }: SearchCriteria,
): Adventure[] {
  const termMatchers = splitWords(query).map(createTermMatcher);
  const matchesQuery = (adventure: Adventure, field: keyof AdventureWords): boolean =>
    termMatchers.every((matchesTerm) => getWords(adventure)[field].some(matchesTerm));

  const matches = adventures.filter(
    (adventure) =>
      (kinds.length === 0 || kinds.includes(adventure.kind)) &&
      (effort === null || adventure.effort === effort) &&
      (duration === null || getDuration(adventure) === duration) &&
      matchesQuery(adventure, 'allWords'),
  );
  return [
    ...matches.filter((adventure) => matchesQuery(adventure, 'titleWords')),
    ...matches.filter((adventure) => !matchesQuery(adventure, 'titleWords')),
  ];
}
