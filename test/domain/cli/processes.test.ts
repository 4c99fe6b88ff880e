import { waitForEmulators } from '../../../dev/cli/devProcesses';
import { ProcessSupervisor, waitForExit } from '../../../dev/cli/ProcessSupervisor';

const IDLE_SCRIPT = 'setInterval(() => {}, 1000)';

let supervisor;

function startScript(script) {
  return supervisor.startProcess(process.execPath, ['--eval', script], { stdio: 'pipe' });
}

beforeEach(() => {
  supervisor = new ProcessSupervisor();
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(async () => {
  await supervisor.stopAll();
  jest.restoreAllMocks();
});

describe('ProcessSupervisor', () => {
  it('terminates every running process', async () => {
    const children = [startScript(IDLE_SCRIPT), startScript(IDLE_SCRIPT)];

    await supervisor.stopAll();

    expect(children.map(({ signalCode }) => signalCode)).toEqual(['SIGTERM', 'SIGTERM']);
  });

  it('starts no process once it is stopping', async () => {
    await supervisor.stopAll();

    expect(() => startScript(IDLE_SCRIPT)).toThrow('after stopAll');
  });
});

describe('waitForExit', () => {
  it('rejects with the name and exit code of a failed process', async () => {
    await expect(waitForExit(startScript('process.exit(3)'), 'Expo')).rejects.toThrow(
      'Expo exited with code 3',
    );
  });
});

describe('waitForEmulators', () => {
  it('resolves at the ready message', async () => {
    const emulators = startScript(`console.log('All emulators ready!'); ${IDLE_SCRIPT}`);

    await expect(waitForEmulators(emulators)).resolves.toBeUndefined();
  });

  it('rejects when the process exits first', async () => {
    await expect(waitForEmulators(startScript('process.exit(1)'))).rejects.toThrow(
      'stopped before they were ready',
    );
  });

  it('rejects when the functions fail to load', async () => {
    const emulators = startScript(
      `console.log('Failed to load function definition'); ${IDLE_SCRIPT}`,
    );

    await expect(waitForEmulators(emulators)).rejects.toThrow('could not load dev/functions');
  });
});
