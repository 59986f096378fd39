/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const RECORDS_PER_STEP = 2000;

/** Returns a listener that maps a subtask's progress onto the range from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

/** Runs `runStep` on consecutive index ranges, and lets the screen draw between them. */
export async function runInSteps(
  recordCount: number,
  onProgress: ProgressListener,
  runStep: (startIndex: number, endIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < recordCount; startIndex += RECORDS_PER_STEP) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const endIndex = Math.min(startIndex + RECORDS_PER_STEP, recordCount);
    await runStep(startIndex, endIndex);
    onProgress(endIndex / recordCount);
  }
}
