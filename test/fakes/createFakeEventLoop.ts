import type { Cancel } from '../../src/services/audio/Runtime';

/** A JS thread in simulated time. Unlike Jest's fake timers it can stall, and runs in benchmarks. */
export interface FakeEventLoop {
  getNowMs: () => number;
  scheduleTask: (dueMs: number, runTask: () => void) => Cancel;
  /** Runs every task that is or becomes due, in order. */
  advanceTime: (durationMs: number) => void;
  /** Passes time and runs nothing. The tasks that became due run late, in the next `advanceTime`. */
  stallThread: (durationMs: number) => void;
  getTaskCount: () => number;
}

export function createFakeEventLoop(): FakeEventLoop {
  let tasks: { dueMs: number; runTask: () => void }[] = [];
  let nowMs = 0;

  return {
    getNowMs: () => nowMs,
    scheduleTask(dueMs, runTask) {
      const task = { dueMs, runTask };
      tasks = [...tasks, task].sort((left, right) => left.dueMs - right.dueMs);
      return () => {
        tasks = tasks.filter((otherTask) => otherTask !== task);
      };
    },
    advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      for (let task = tasks[0]; task && task.dueMs <= endMs; task = tasks[0]) {
        tasks.shift();
        nowMs = Math.max(nowMs, task.dueMs);
        task.runTask();
      }
      nowMs = endMs;
    },
    stallThread(durationMs) {
      nowMs += durationMs;
    },
    getTaskCount: () => tasks.length,
  };
}
