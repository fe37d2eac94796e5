import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { adventures } from '@/catalogue';
import { TAP_GUARD_MS } from '@/components/ui/TapGuard';

import type { TestServices } from './createTestServices';
import { advanceTime, press } from './renderApp';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
export const NOTE_LABEL = 'A note, if you like';

export function openTab(name: 'Today' | 'Library' | 'Calendar' | 'Insights') {
  return press(name, TAB_ROLE);
}

export async function pressInOrder(...buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) await press(name);
}

/** Taps `firstName`, then 200 ms later whichever `secondName` is on the screen by then. */
export async function doubleTap(firstName: string, secondName = firstName) {
  for (const name of [firstName, secondName]) {
    const button = screen.getByRole('button', { name });
    await act(async () => fireEvent.press(button));
    await advanceTime(200);
  }
  await advanceTime(TAP_GUARD_MS);
}

/** Returns the level 1 heading of the screen in front, or of its open dialog. */
export function getScreenTitle(): string | undefined {
  const headings = screen.getAllByRole('heading');
  return headings.findLast(({ props }) => props['aria-level'] === 1)?.props.children;
}

/** Returns the catalogue entry that Today's card names. */
export function getOfferedAdventure() {
  const title = within(screen.getByTestId('today-card')).getByRole('heading').props.children;
  return adventures.find((adventure) => adventure.title === title)!;
}

/** Returns the labels of the adventure rows on the screen, in order. */
export function listAdventureRows(): string[] {
  return screen.queryAllByLabelText(/, \d+ minutes$/).map(({ props }) => props.accessibilityLabel);
}

/** Returns every text, label and field value that is mounted, on covered screens too. */
export function getMountedText(): string {
  const hostElements = screen.root.findAll(({ type }) => typeof type === 'string');
  return hostElements
    .flatMap(({ props }) => Object.values(props))
    .filter((value) => typeof value === 'string')
    .join('\n');
}

/** Fails storage writes, and returns a function that lets them succeed again. */
export function failWrites({ storage }: TestServices) {
  storage.beforeWrite = () => Promise.reject(new Error('Simulated write failure'));
  return () => {
    storage.beforeWrite = () => {};
  };
}
