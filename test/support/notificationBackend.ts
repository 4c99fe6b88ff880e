import { createNotificationFunctions } from '../../functions/src/notifications/createNotificationFunctions';
import { FakeTaskQueue } from './FakeTaskQueue';
import { RecordingPushGateway } from './RecordingPushGateway';

/** The real notification functions, with a recording gateway and a manually drained queue. */
export function createNotificationBackend() {
  const taskQueue = new FakeTaskQueue();
  const pushGateway = new RecordingPushGateway();
  const functions = createNotificationFunctions({ taskQueue, pushGateway, pushSecrets: [] });

  async function deliverMatchEvent(event) {
    await functions.dispatchNotification.run(event);
    await taskQueue.runAllTasks(functions);
  }

  return { functions, taskQueue, pushGateway, deliverMatchEvent };
}
