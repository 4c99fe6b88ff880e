import { DomainError, type ErrorCode } from '../domain/errors';

/** Rejects with `errorCode` unless `operation` settles within `timeoutMs`. It is not cancelled. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  errorCode: ErrorCode,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new DomainError(errorCode, `The operation exceeded timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
