import { ACCOUNT_FORM_STATES } from './states/accountFormStates';
import { ACCOUNT_STATES } from './states/accountStates';
import { ADVENTURE_STATES } from './states/adventureStates';
import { CALENDAR_STATES } from './states/calendarStates';
import { COMPLETION_STATES } from './states/completionStates';
import { INSIGHTS_STATES } from './states/insightsStates';
import { KEEPSAKE_STATES } from './states/keepsakeStates';
import { LAUNCH_STATES } from './states/launchStates';
import { LIBRARY_STATES } from './states/libraryStates';
import { PAYWALL_STATES } from './states/paywallStates';
import type { ScreenState } from './states/ScreenState';
import { SETTINGS_STATES } from './states/settingsStates';
import { TODAY_STATES } from './states/todayStates';

/** Every screen and state of the app, dialogs and toasts included. */
export const SCREEN_STATES: ScreenState[] = [
  ...LAUNCH_STATES,
  ...TODAY_STATES,
  ...ADVENTURE_STATES,
  ...COMPLETION_STATES,
  ...LIBRARY_STATES,
  ...CALENDAR_STATES,
  ...INSIGHTS_STATES,
  ...KEEPSAKE_STATES,
  ...PAYWALL_STATES,
  ...SETTINGS_STATES,
  ...ACCOUNT_FORM_STATES,
  ...ACCOUNT_STATES,
];
