import * as v from 'valibot';

/** The version of every stored record and of the backup file. docs/data.md describes the formats. */
export const FORMAT_VERSION = 1;

export interface StoredRecord<T> {
  name: string;
  schema: v.GenericSchema<unknown, T>;
  empty: T;
  /** Rescues what it can from data that fails the schema. */
  salvage?: (data: unknown) => T;
}

export type Decoded<T> = { status: 'whole' | 'damaged' | 'newer'; value: T };

const envelope = v.object({ version: v.number(), data: v.unknown() });

export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const timestamp = v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15));
export const day = v.pipe(v.number(), v.integer(), v.minValue(-1), v.maxValue(1e8));
export const shortText = v.pipe(v.string(), v.maxLength(200));

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const encodeRecord = (data: unknown) => JSON.stringify({ version: FORMAT_VERSION, data });

export function decodeRecord<T>(record: StoredRecord<T>, text: string): Decoded<T> {
  const stored = parseJson(text);
  if (!v.is(envelope, stored)) return { status: 'damaged', value: record.empty };
  if (stored.version > FORMAT_VERSION) return { status: 'newer', value: record.empty };
  const parsed = v.safeParse(record.schema, stored.data, { abortEarly: true });
  if (parsed.success) return { status: 'whole', value: parsed.output };
  return { status: 'damaged', value: record.salvage?.(stored.data) ?? record.empty };
}
