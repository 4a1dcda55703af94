export type Fault = 'fail' | 'kill';

/** Faults by the number of the write step that they strike, counted from 0. */
export type Schedule = Record<number, Fault>;

/** Decides the fate of each step that a fake back end takes on its disk. */
export class StorageFaults {
  steps = 0;
  killed = false;
  /** Keys whose next read from the disk fails. */
  readonly failNextRead = new Set<string>();
  private schedule: Schedule = {};

  follow(schedule: Schedule) {
    this.schedule = schedule;
    this.steps = 0;
  }

  /** Whether the next write step works. Once killed, the app gets nothing more to the disk. */
  allowsWrite() {
    if (this.killed) throw new Error('Killed');
    const fault = this.schedule[this.steps++];
    this.killed = fault === 'kill';
    if (this.killed) throw new Error('Killed');
    return fault !== 'fail';
  }

  allowsRead(key: string) {
    return !this.failNextRead.delete(key);
  }
}
