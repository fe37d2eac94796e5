import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getLastAnnouncement } from '@/testing/phoneSystem';
import { enterText, press, renderApp } from '@/testing/renderApp';
import {
  failWrites,
  getOfferedAdventure,
  getScreenTitle,
  openTab,
  pressInOrder,
} from '@/testing/screenActions';
import {
  createCompletionRecord,
  createMilestoneRecord,
  createPickRecord,
} from '@/testing/screenRecords';
import { renderAppForVisits, visitEveryScreen } from '@/testing/visitEveryScreen';

type HostElement = typeof screen.root;

/** The state that each control role must report, if any. */
const REQUIRED_STATES: Record<string, string | null> = {
  button: null,
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  // iOS has no trait for this role.
  ...(Platform.OS === 'android' && { tab: 'selected' }),
};

function getName({ props }: HostElement): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function isTextInput({ type }: HostElement) {
  return String(type) === 'TextInput';
}

function isControl(element: HostElement) {
  return typeof element.type === 'string' && (isTextInput(element) || 'onClick' in element.props);
}

function isHeading({ type, props }: HostElement) {
  return typeof type === 'string' && props.role === 'heading';
}

function listVisibleElements(predicate: (element: HostElement) => boolean) {
  return screen.root.findAll(predicate).filter((element) => !isHiddenFromAccessibility(element));
}

function findControlProblem(control: HostElement): string | null {
  const { role, accessibilityState } = control.props;
  const name = getName(control);
  if (!name) return `a ${role} has no name`;
  // The platform gives a text field its role and value.
  if (isTextInput(control)) return null;
  const requiredState = REQUIRED_STATES[role];
  if (requiredState === undefined) return `"${name}" has the role ${role}`;
  if (requiredState && typeof accessibilityState[requiredState] !== 'boolean') {
    return `"${name}" has no ${requiredState} state`;
  }
  return null;
}

/** Returns the headings and controls in the order that a screen reader visits them. */
function listReadingOrder() {
  return listVisibleElements((element) => isControl(element) || isHeading(element)).map(
    (element) => getName(element) ?? `# ${element.props.children}`,
  );
}

it('gives every screen a heading, and every control a role, a name and a state', async () => {
  const titles: unknown[] = [];
  const problems: string[] = [];

  await visitEveryScreen(await renderAppForVisits(), () => {
    const title = getScreenTitle();
    const controls = listVisibleElements(isControl);
    titles.push(title);
    if (controls.length === 0) problems.push(`${title}: no control was found`);
    for (const problem of controls.map(findControlProblem)) {
      if (problem) problems.push(`${title}: ${problem}`);
    }
  });

  expect(problems).toEqual([]);
  expect(titles).toEqual([
    'Good morning',
    'March in your chair',
    'March in your chair',
    'How did it feel?',
    'Well done',
    'Insights',
    'Daylark Plus',
    'Welcome to Daylark Plus',
    'Insights',
    'Library',
    'Garden',
    'Calendar',
    'How did it feel?',
    'Delete this adventure?',
    'What did you do?',
    'Share my week',
    'Print my journal',
    'Settings',
    'Text size',
    'Appearance',
    'Read-aloud speed',
    'What suits me',
    'Hidden adventures',
    'Daylark Plus',
    'Privacy',
    'Keep every note safe',
    'Create your account',
    'Welcome back',
    'Forgotten password',
    'Account',
    'Delete your account?',
    'Daylark',
    'What suits you?',
    'A gentle reminder?',
    'Before you begin',
  ]);
});

describe('reading order', () => {
  const records = [createPickRecord('march-in-your-chair')];

  it('puts the adventure before the week and the tabs on Today', async () => {
    await renderApp({ records });

    expect(listReadingOrder()).toEqual([
      '# Good morning',
      'Settings',
      '# March in your chair',
      'Start',
      'Swap',
      '# How much energy today?',
      'Gentle',
      'Steady',
      'Challenge',
      '# Your week',
      'Today',
      'Library',
      'Calendar',
      'Insights',
    ]);
  });

  it('runs from Back to "Mark complete" on Detail', async () => {
    await renderApp({ records });

    await press('Start');

    expect(listReadingOrder()).toEqual([
      'Back',
      'Read aloud',
      '# March in your chair',
      '# You’ll need',
      'Guide me step by step',
      'Watch how-to',
      'Invite someone',
      'Don’t suggest this again',
      'Mark complete',
    ]);
  });

  it('puts each question before its answers, and Save last, on Complete', async () => {
    await renderApp({ records });

    await pressInOrder('Start', 'Mark complete');

    expect(listReadingOrder()).toEqual([
      'Back',
      '# How did it feel?',
      'Great',
      'Good',
      'Okay',
      'Tired',
      'Hard',
      '# Did you enjoy it?',
      'Yes',
      'Not really',
      'Fewer minutes',
      'Minutes spent',
      'More minutes',
      'A note, if you like',
      'Save',
    ]);
  });
});

describe('figures read as sentences', () => {
  const records = [
    createCompletionRecord('2027-01-11'),
    createCompletionRecord('2027-01-12', { adventureId: 'call-an-old-friend' }),
  ];

  it.each([
    ['Today', 'group', '2-day streak. One day off never breaks it.'],
    ['Today', 'img', '2 of 4 kinds this week: Physical, Social'],
    ['Today', 'img', 'Tuesday, January 12, completed, social'],
    ['Calendar', 'button', 'Tuesday, January 12, completed, social'],
    ['Insights', 'progressbar', 'Movement this week: 15 of 150 minutes, 10%'],
    ['Insights', 'img', 'Adventures: 1 physical, 0 mental, 1 social, 0 creative'],
    ['Insights', 'group', '128 days to reach 66 at this pace'],
  ] as const)('%s has the %s "%s"', async (tabName, role, name) => {
    await renderApp({ records, isPremium: true });

    await openTab(tabName);

    expect(screen.getByRole(role, { name })).toHaveAccessibleName(name);
  });
});

describe('announcements', () => {
  it('names the new adventure after a swap', async () => {
    await renderApp();

    await press('Swap');

    expect(getLastAnnouncement()).toBe(`Today’s adventure is now ${getOfferedAdventure().title}`);
  });

  it('confirms a save', async () => {
    await renderApp({ records: [createMilestoneRecord('firstDone', '2027-01-01')] });

    await pressInOrder('Start', 'Mark complete', 'Save');

    expect(getLastAnnouncement()).toBe('Saved');
  });

  it('reads a milestone’s toast', async () => {
    await renderApp();

    await pressInOrder('Start', 'Mark complete', 'Save');

    expect(getLastAnnouncement()).toBe('Milestone reached. First adventure. Well done!');
  });

  it('reports a failed save', async () => {
    const { services } = await renderApp();
    await pressInOrder('Start', 'Mark complete');
    failWrites(services);

    await press('Save');

    expect(getLastAnnouncement()).toMatch(/^That was not saved. What you entered is still here/);
  });

  it('reads the next guided step', async () => {
    await renderApp({ records: [createPickRecord('march-in-your-chair')] });

    await pressInOrder('Start', 'Guide me step by step', 'Next');

    expect(getLastAnnouncement()).toMatch(/^Step 1 of 5. Sit tall with your feet flat/);
  });

  it('counts the search results', async () => {
    await renderApp();
    await openTab('Library');

    await enterText('Search adventures', 'teapot');

    expect(getLastAnnouncement()).toBe('1 adventure');
  });
});
