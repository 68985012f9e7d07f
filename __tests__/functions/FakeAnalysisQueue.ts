import type {
  AnalysisQueue,
  AnalysisTask,
} from '../../functions/src/analysis/queue/analysisQueue';

/** Holds tasks until the test runs them, and drops duplicates as Cloud Tasks does. */
export class FakeAnalysisQueue implements AnalysisQueue {
  readonly pendingTasks: AnalysisTask[] = [];
  private readonly knownIds = new Set<string>();

  async enqueueTask(task: AnalysisTask) {
    const id = `${task.inspectionId}/${task.runIndex}/${task.step}`;
    if (!this.knownIds.has(id)) {
      this.knownIds.add(id);
      this.pendingTasks.push(task);
    }
  }
}
