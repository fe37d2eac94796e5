import type { DevSettings, SampleName } from '../devSettings';

/** A setting, and each of its values under the label that the panel shows. */
type SettingChoices = {
  [Name in keyof DevSettings]: {
    title: string;
    name: Name;
    values: Record<string, DevSettings[Name]>;
  };
}[keyof DevSettings];

export const SAMPLES: Record<string, SampleName> = {
  'Fresh install': 'freshInstall',
  'New user': 'new',
  'Three weeks': 'threeWeeks',
  'Ten years': 'tenYears',
};

export const DATE_STEPS = { '−1 day': -1, '+1 day': 1, '+1 week': 7, '+30 days': 30 };

export const SETTING_CHOICES: SettingChoices[] = [
  { title: 'Billing service', name: 'billingService', values: { Fake: 'fake', Server: 'server' } },
  {
    title: 'Billing outcome',
    name: 'billingOutcome',
    values: {
      Success: 'success',
      Cancelled: 'cancelled',
      Error: 'error',
      'No products': 'noProducts',
    },
  },
  {
    title: 'Billing delay',
    name: 'billingDelayMs',
    values: { None: 0, '2 s': 2000, '10 s': 10_000 },
  },
  {
    title: 'Notification permission',
    name: 'notificationPermission',
    values: { Granted: 'granted', Denied: 'denied' },
  },
  { title: 'Connectivity', name: 'isOffline', values: { Online: false, Offline: true } },
  { title: 'Storage reads', name: 'shouldFailReads', values: { Succeed: false, Fail: true } },
  { title: 'Storage writes', name: 'shouldFailWrites', values: { Succeed: false, Fail: true } },
  { title: 'Sharing', name: 'shouldFailSharing', values: { Succeed: false, Fail: true } },
  {
    title: 'System font scale',
    name: 'fontScale',
    values: { Device: null, '1.3×': 1.3, '1.6×': 1.6, '2×': 2 },
  },
];
