import { retry } from 'es-toolkit';

/**
 * When a query in a transaction loses a deadlock, the emulator answers with an INVALID_ARGUMENT
 * message that the Admin SDK does not retry. This runs `run` again after that error only.
 */
export function retryClosedTransaction(run) {
  return retry(run, {
    retries: 3,
    shouldRetry: (error) => error.message.includes('Transaction is invalid or closed'),
  });
}
