import { SECOND_MS } from '../domain/time';

const tickListeners = new Set<() => void>();

function emitTick(): void {
  for (const listener of tickListeners) listener();
}

export function subscribeToClock(listener: () => void): () => void {
  tickListeners.add(listener);
  return () => tickListeners.delete(listener);
}

/** Ticks at once and then each second, until the returned function is called. */
export function startClock(): () => void {
  emitTick();
  const intervalId = setInterval(emitTick, SECOND_MS);
  return () => clearInterval(intervalId);
}
