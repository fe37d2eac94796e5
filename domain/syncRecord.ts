import { ValidationError } from 'yup';

import {
  type Completion,
  completionSchema,
  type DailyPick,
  dailyPickSchema,
  type HiddenAdventure,
  hiddenAdventureSchema,
  type Milestone,
  milestoneSchema,
  type Settings,
  settingsSchema,
} from './records';

export type TypedData =
  | { type: 'completion'; data: Completion }
  | { type: 'dailyPick'; data: DailyPick }
  | { type: 'milestone'; data: Milestone }
  | { type: 'settings'; data: Settings }
  | { type: 'hiddenAdventure'; data: HiddenAdventure };

/** A record as it is stored and sent. */
export type SyncRecord = TypedData & { id: string };
export type RecordType = SyncRecord['type'];

const SCHEMAS = {
  completion: completionSchema.noUnknown().required(),
  dailyPick: dailyPickSchema.noUnknown().required(),
  milestone: milestoneSchema.noUnknown().required(),
  settings: settingsSchema.noUnknown().required(),
  hiddenAdventure: hiddenAdventureSchema.noUnknown().required(),
};

function getRecordId({ type, data }: TypedData): string {
  switch (type) {
    case 'completion':
    case 'milestone':
      return data.id;
    case 'dailyPick':
      return data.date;
    case 'settings':
      return 'settings';
    case 'hiddenAdventure':
      return data.adventureId;
  }
}

export function toSyncRecord(typedData: TypedData): SyncRecord {
  return { ...typedData, id: getRecordId(typedData) };
}

/** Returns a key that is unique across record types. */
export function getRecordKey({ type, id }: Pick<SyncRecord, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

/** Returns the path of an invalid field of `value`, or `null` if it is a valid `SyncRecord`. */
export function findInvalidField(value: unknown): string | null {
  if (typeof value !== 'object' || value === null) return 'record';
  const { type, id, data, ...unknownFields } = value as SyncRecord;
  const [unknownField] = Object.keys(unknownFields);
  if (unknownField !== undefined) return unknownField;
  if (typeof type !== 'string' || !Object.hasOwn(SCHEMAS, type)) return 'type';
  try {
    SCHEMAS[type].validateSync(data, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.type === 'noUnknown' ? String(error.params?.unknown) : error.path;
    return field ? `data.${field}` : 'data';
  }
  return id === getRecordId(value as SyncRecord) ? null : 'id';
}
