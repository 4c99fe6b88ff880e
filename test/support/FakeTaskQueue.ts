/** Holds enqueued tasks until a test runs them through the real task queue functions. */
export class FakeTaskQueue {
  pendingTasks = [];

  async enqueue(functionName, payload) {
    this.pendingTasks.push({ functionName, payload: JSON.parse(JSON.stringify(payload)) });
  }

  /** Runs the oldest task. A task that throws stays queued, as it does in Cloud Tasks. */
  async runNextTask(functions) {
    const { functionName, payload } = this.pendingTasks[0];
    await functions[functionName].run({ data: payload });
    this.pendingTasks.shift();
  }

  async runAllTasks(functions) {
    while (this.pendingTasks.length > 0) await this.runNextTask(functions);
  }
}
