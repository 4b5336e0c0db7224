import { z } from 'zod';

import { readCoordinate } from './coordinate-input';
import { readFrequency, readPowerWatts } from './quantity-input';
import { POLARISATIONS, TRANSMITTER_TYPES } from './site';
import type { InputResult } from './text-input';

const MAX_NAME_LENGTH = 80;
const MAX_CALL_SIGN_LENGTH = 20;
const MAX_NOTES_LENGTH = 1000;

function createTextSchema<Value>(
  readValue: (text: string) => InputResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = readValue(text);
    if (result.error === undefined) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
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

/** One schema for each type, so that a frequency error is reported together with any others. */
const transmitterSchemas = TRANSMITTER_TYPES.map((type) =>
  z.object({
    /** `null` until the first save. react-hook-form reserves the name `id` in an array item. */
    transmitterId: z.string().nullable(),
    type: z.literal(type),
    frequency: createTextSchema((text) => readFrequency(text, type)),
    polarisation: z.enum(POLARISATIONS).nullable(),
    callSign: createOptionalTextSchema('call sign', MAX_CALL_SIGN_LENGTH),
    power: createTextSchema(readPowerWatts),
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
    .min(1, 'Add at least one transmitter.'),
});

/** The fields as the user typed them. */
export type SiteFormInput = z.input<typeof siteFormSchema>;
export type TransmitterFormInput = z.input<TransmitterSchema>;
/** The fields once they are valid and parsed. */
export type SiteFormOutput = z.output<typeof siteFormSchema>;
export type TransmitterFormOutput = z.output<TransmitterSchema>;
