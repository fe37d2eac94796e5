import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateKey, MonthKey } from '@/domain/dates';
import type { Completion } from '@/domain/records';

import type { DocumentId } from './documents';

export type TabParams = {
  Today: undefined;
  Library: undefined;
  Calendar: undefined;
  Insights: undefined;
};

/** How a new completion is dated. */
export type CompletionTiming = { startedOn: DateKey } | { backdatedTo: DateKey };

export type RootParams = {
  Onboarding: { stepIndex: number };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Adventure: { adventureId: string };
  Guide: { adventureId: string; startedOn: DateKey };
  Complete: { adventureId: string; timing: CompletionTiming };
  EditCompletion: { completion: Completion };
  Backdate: { date: DateKey };
  Pack: { packId: string };
  Paywall: undefined;
  ShareWeek: undefined;
  Journal: { month: MonthKey };
  Settings: undefined;
  TextSize: undefined;
  Appearance: undefined;
  SpeechRate: undefined;
  Suitability: undefined;
  HiddenAdventures: undefined;
  Subscription: undefined;
  Account: undefined;
  SignUp: undefined;
  SignIn: { email: string } | undefined;
  ResetPassword: { email: string };
  DeleteAccount: undefined;
  Document: { documentId: DocumentId };
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
