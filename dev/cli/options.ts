import { parseArgs } from 'node:util';

import { DEFAULT_START_TIME, parseStartTime } from '../replay/startTime';

export interface DevOptions {
  startTime: string;
  isBackendOnly: boolean;
  isLan: boolean;
}

const START_TIME_OPTION = { type: 'string', default: DEFAULT_START_TIME } as const;

export function parseDevOptions(args: string[]): DevOptions {
  const { values } = parseArgs({
    args,
    options: {
      'start-time': START_TIME_OPTION,
      'backend-only': { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
    },
  });
  // Rejects an invalid value before the emulators start.
  parseStartTime(values['start-time'], Date.now());
  return {
    startTime: values['start-time'],
    isBackendOnly: values['backend-only'],
    isLan: values.lan,
  };
}

export function parseSeedOptions(args: string[]): { startTime: string } {
  const { values } = parseArgs({ args, options: { 'start-time': START_TIME_OPTION } });
  return { startTime: values['start-time'] };
}

export function parseReplayOptions(args: string[]): { minuteCount: number } {
  const { values } = parseArgs({ args, options: { advance: { type: 'string', default: '' } } });
  if (!/^[1-9]\d{0,5}$/.test(values.advance)) {
    throw new Error(
      '--advance must be a number of minutes from 1 to 999999, as in "npm run replay -- --advance 90".',
    );
  }
  return { minuteCount: Number(values.advance) };
}
