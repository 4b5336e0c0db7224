import { z } from 'zod';

import { POLARISATIONS, TRANSMITTER_TYPES } from '@/domain/sites/site';

import { readCoordinate } from './coordinate-input';
import { readFrequency } from './frequency-input';
import { POWER_UNITS, readPowerWatts } from './power-input';
import type { InputResult } from './text-input';

const MAX_NAME_LENGTH = 80;
const MAX_CALL_SIGN_LENGTH = 20;
const MAX_NOTES_LENGTH = 1000;
/** The editor renders every transmitter's fields when it opens. */
export const MAX_TRANSMITTER_COUNT = 30;
export const TRANSMITTER_LIMIT_MESSAGE = `You can add up to ${MAX_TRANSMITTER_COUNT} transmitters to a site. For more, add a second site.`;

/** Returns the value of `result`, or reports its error at `path`. */
function unwrapResult<Value>(
  result: InputResult<Value>,
  context: z.RefinementCtx,
  path: string[] = [],
): Value {
  if (result.error === undefined) return result.value;
  context.addIssue({ code: 'custom', message: result.error, path });
  return z.NEVER;
}

function createTextSchema<Value>(
  readValue: (text: string) => InputResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => unwrapResult(readValue(text), context));
}

/** Counts code points, since `length` counts an emoji twice. */
function readLimitedText(text: string, fieldName: string, maxLength: number): InputResult<string> {
  const value = text.trim();
  const { length } = [...value];
  return length > maxLength
    ? { error: `Shorten the ${fieldName} from ${length} characters to ${maxLength} or fewer.` }
    : { value };
}

function createOptionalTextSchema(
  fieldName: string,
  maxLength: number,
): z.ZodType<string | null, string> {
  return createTextSchema((text) => readLimitedText(text, fieldName, maxLength)).transform(
    (text) => text || null,
  );
}

const powerSchema = z
  .object({ text: z.string(), unit: z.enum(POWER_UNITS) })
  .transform((input, context) => unwrapResult(readPowerWatts(input), context, ['text']));

/** One schema for each type, so that a frequency error is reported together with any others. */
const transmitterSchemas = TRANSMITTER_TYPES.map((type) =>
  z.object({
    /** `null` until the first save. react-hook-form reserves the name `id` in an array item. */
    transmitterId: z.string().nullable(),
    type: z.literal(type),
    frequency: createTextSchema((text) => readFrequency(text, type)),
    polarisation: z.enum(POLARISATIONS).nullable(),
    callSign: createOptionalTextSchema('call sign', MAX_CALL_SIGN_LENGTH),
    power: powerSchema,
    notes: createOptionalTextSchema('notes', MAX_NOTES_LENGTH),
  }),
);
type TransmitterSchema = (typeof transmitterSchemas)[number];

export const siteFormSchema = z.object({
  name: createTextSchema((text) => readLimitedText(text, 'name', MAX_NAME_LENGTH)).refine(
    (name) => name !== '',
    'Enter a name for this site.',
  ),
  latitude: createTextSchema((text) => readCoordinate(text, 'latitude')),
  longitude: createTextSchema((text) => readCoordinate(text, 'longitude')),
  transmitters: z
    .array(
      z.discriminatedUnion(
        'type',
        transmitterSchemas as [TransmitterSchema, ...TransmitterSchema[]],
      ),
    )
    .min(1, 'Add at least one transmitter.')
    // A stored site may exceed the limit. It stays editable, but cannot grow.
    .refine(
      (transmitters) =>
        transmitters.length <= MAX_TRANSMITTER_COUNT ||
        transmitters.every(({ transmitterId }) => transmitterId !== null),
      TRANSMITTER_LIMIT_MESSAGE,
    ),
});

/** The fields as the user typed them. */
export type SiteFormInput = z.input<typeof siteFormSchema>;
export type TransmitterFormInput = z.input<TransmitterSchema>;
/** The fields once they are valid and parsed. */
export type SiteFormOutput = z.output<typeof siteFormSchema>;
export type TransmitterFormOutput = z.output<TransmitterSchema>;
