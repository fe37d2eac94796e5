import { toMonthKey } from '@/domain/dates';
import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { SyncCursor } from '@/domain/syncProtocol';
import type { SyncRecord } from '@/domain/syncRecord';

export const FORMAT_VERSION = 1;
export const KEY_PREFIX = 'daylark:';
export const RECORDS_KEY_PREFIX = `${KEY_PREFIX}records:`;
export const QUARANTINE_KEY_PREFIX = `${KEY_PREFIX}quarantine:`;

/** The `isPending` flags are the upload queue. */
export type StoredRecord = SyncRecord & { isPending: boolean };

export interface AccountLink {
  /** The account that this phone's records belong to; it outlasts sign-out. */
  userId: string | null;
  /** The owner's address, to prefill the sign-in form. */
  email: string | null;
  /** The link was corrupt, so the records may belong to any account. */
  isOwnerUnknown: boolean;
  /** The user signed in and has not signed out, so a lost session needs a new sign-in. */
  isSessionExpected: boolean;
  isSignInNoticeDismissed: boolean;
  /** `null` until a restore and the upload after it have both finished. */
  lastSyncAt: string | null;
}

/** Values that belong to one phone and are never uploaded. Each has its own storage key. */
export interface DeviceValues {
  deviceSettings: { reminderOn: boolean; disclaimerAccepted: boolean };
  entitlement: Entitlement;
  accountLink: AccountLink;
  syncCursor: SyncCursor;
}

export type DeviceValueName = keyof DeviceValues;

export const DEFAULT_DEVICE_VALUES: DeviceValues = {
  deviceSettings: { reminderOn: false, disclaimerAccepted: false },
  entitlement: FREE_ENTITLEMENT,
  accountLink: {
    userId: null,
    email: null,
    isOwnerUnknown: false,
    isSessionExpected: false,
    isSignInNoticeDismissed: false,
    lastSyncAt: null,
  },
  syncCursor: { epoch: null, cursor: 0 },
};

export class UnsupportedFormatError extends Error {
  constructor(version: number) {
    super(`Stored format version ${version} is newer than the supported ${FORMAT_VERSION}`);
  }
}

export function getDeviceValueKey(name: DeviceValueName): string {
  return KEY_PREFIX + name;
}

/** Dated records share one key a month, so that a write costs the same after ten years. */
export function getShardKey(record: SyncRecord): string {
  const isDated = record.type === 'completion' || record.type === 'dailyPick';
  return RECORDS_KEY_PREFIX + (isDated ? toMonthKey(record.data.date) : record.type);
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the stored value, or `null` if `text` is corrupt. */
function decodeValue(text: string): unknown {
  let envelope: unknown;
  try {
    envelope = JSON.parse(text);
  } catch {
    return null;
  }
  if (!isObject(envelope) || typeof envelope.version !== 'number') return null;
  if (envelope.version > FORMAT_VERSION) throw new UnsupportedFormatError(envelope.version);
  return envelope.version === FORMAT_VERSION ? envelope.value : null;
}

/** Checks only the outer shape: records were validated when written, and yup is slow at launch. */
export function decodeShard(text: string): StoredRecord[] | null {
  const value = decodeValue(text);
  const isShard =
    Array.isArray(value) && value.every((record) => isObject(record) && isObject(record.data));
  return isShard ? value : null;
}

export function decodeDeviceValue(name: DeviceValueName, text: string): object | null {
  const value = decodeValue(text);
  const fields = Object.keys(DEFAULT_DEVICE_VALUES[name]);
  return isObject(value) && fields.every((field) => field in value) ? value : null;
}
