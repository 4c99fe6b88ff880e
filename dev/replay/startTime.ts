import * as z from 'zod';

export const DEFAULT_START_TIME = 'group-stage';

const UNSHIFTED_PRESET = 'after-final';
const INSTANTS_BY_PRESET = new Map([
  ['before-kickoff', '2026-06-11T16:00Z'],
  ['group-stage', '2026-06-24T22:36Z'],
  ['knockout', '2026-06-29T22:15Z'],
]);

const isoInstantSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

/** Returns the tournament instant that a `--start-time` value names. */
export function parseStartTime(value: string, now: number): number {
  if (value === UNSHIFTED_PRESET) return now;
  const isoInstant = INSTANTS_BY_PRESET.get(value) ?? value;
  if (!isoInstantSchema.safeParse(isoInstant).success) {
    const presets = [...INSTANTS_BY_PRESET.keys(), UNSHIFTED_PRESET].join(', ');
    throw new Error(
      `--start-time must be one of ${presets}, or an ISO instant such as 2026-07-19T18:50Z. Received "${value}".`,
    );
  }
  return Date.parse(isoInstant);
}
