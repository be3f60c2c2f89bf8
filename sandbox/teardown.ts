/** Collects what has started, so that a failure part-way and an orderly stop undo it alike, last first. */
export class Teardown {
  private readonly steps: (() => unknown)[] = [];

  add(step: () => unknown): void {
    this.steps.push(step);
  }

  keep<Part extends { stop(): unknown }>(part: Part): Part {
    this.add(() => part.stop());
    return part;
  }

  /** Runs every step, even after one has failed. */
  async run(): Promise<void> {
    const step = this.steps.pop();
    if (!step) return;
    try {
      await step();
    } finally {
      await this.run();
    }
  }

  /** Undoes everything if `start` fails. */
  async guard<Result>(start: () => Promise<Result>): Promise<Result> {
    try {
      return await start();
    } catch (error) {
      await this.run();
      throw error;
    }
  }
}
