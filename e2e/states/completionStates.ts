import type { Page } from '@playwright/test';

import { fillField, tap, tapButtons } from '../support/actions';
import { updateDevSettings } from '../support/devControls';
import {
  COMPLETED_TODAY,
  createPickRecord,
  LONGEST_NOTE,
  LONGEST_TITLE_ADVENTURE,
} from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const NOTE_LABEL = 'A note, if you like';

function openForm(page: Page): Promise<void> {
  return tapButtons(page, 'Start', 'Mark complete');
}

export const COMPLETION_STATES: ScreenState[] = [
  {
    name: 'Complete, empty',
    seed: { records: [createPickRecord(LONGEST_TITLE_ADVENTURE)] },
    navigate: openForm,
    expectedText: '0 of 280',
  },
  {
    name: 'Complete, invalid minutes and note',
    async navigate(page) {
      await openForm(page);
      await tap(page, 'Not really', 'radio');
      await fillField(page, 'Minutes spent', '241');
      await fillField(page, NOTE_LABEL, `${LONGEST_NOTE}!`);
      await tap(page, 'Save');
    },
    expectedText: 'Enter a whole number',
  },
  {
    name: 'Complete, write failure',
    async navigate(page) {
      await openForm(page);
      await updateDevSettings(page, { shouldFailWrites: true });
      await tap(page, 'Save');
    },
    expectedText: 'What you entered is still here',
  },
  {
    name: 'Complete, leave dialog',
    async navigate(page) {
      await openForm(page);
      await fillField(page, NOTE_LABEL, 'Lovely walk');
      await tap(page, 'Back');
    },
    expectedText: 'Leave without saving?',
  },
  {
    name: 'Complete, editing the longest note',
    seed: { records: COMPLETED_TODAY },
    async navigate(page) {
      await tap(page, 'Calendar', 'tab');
      await tap(page, `Edit ${LONGEST_TITLE_ADVENTURE.title}`);
    },
    expectedText: '280 of 280',
  },
];
