export interface Task {
  /** Returns true if the task has more work, which puts it back in the queue. */
  runStep(): boolean;
}

const sliceMs = 1;

/**
 * Runs tasks round-robin and yields to the event loop after each `sliceMs`.
 * Storing an alert takes about ten database round trips, and each would
 * otherwise wait for a write to every watcher.
 */
export class TimeSlicedQueue {
  private readonly tasks = new Set<Task>();
  private isScheduled = false;

  addTask(task: Task): void {
    this.tasks.add(task);
    this.scheduleSlice();
  }

  removeTask(task: Task): void {
    this.tasks.delete(task);
  }

  private scheduleSlice() {
    if (!this.isScheduled && this.tasks.size > 0) {
      this.isScheduled = true;
      setImmediate(() => this.runSlice());
    }
  }

  private runSlice() {
    const deadline = performance.now() + sliceMs;
    for (const task of this.tasks) {
      this.tasks.delete(task);
      if (task.runStep()) {
        this.tasks.add(task);
      }
      if (performance.now() >= deadline) {
        break;
      }
    }
    this.isScheduled = false;
    this.scheduleSlice();
  }
}
