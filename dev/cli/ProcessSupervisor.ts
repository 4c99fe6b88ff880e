import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { SECOND_MS } from '../../domain/time';

const STOP_TIMEOUT_MS = 30 * SECOND_MS;

function isRunning(child: ChildProcess): boolean {
  return child.pid !== undefined && child.exitCode === null && child.signalCode === null;
}

/** Rejects when the process fails to start or exits with an error code. */
export async function waitForExit(child: ChildProcess, name: string): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  if (child.exitCode) throw new Error(`${name} exited with code ${child.exitCode}`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const timeoutId = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(timeoutId);
}

/** Starts child processes and stops them together. */
export class ProcessSupervisor {
  private readonly children: ChildProcess[] = [];
  private isStopping = false;

  startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
    if (this.isStopping) throw new Error(`Cannot start ${command} after stopAll`);
    const child = spawn(command, args, options);
    this.children.push(child);
    return child;
  }

  async stopAll(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.children.filter(isRunning).map(stopProcess));
  }
}
