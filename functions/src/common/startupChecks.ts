import { onInit } from 'firebase-functions/core';

const startupChecks: (() => unknown)[] = [];

/** Runs `check` when an instance starts, which is the first moment that parameters have values. */
export function registerStartupCheck(check: () => unknown): void {
  startupChecks.push(check);
  // onInit keeps only its latest callback, so that callback runs every check.
  if (startupChecks.length === 1) onInit(() => startupChecks.forEach((runCheck) => runCheck()));
}
