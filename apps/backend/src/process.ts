import { DrizzleQueryError } from 'drizzle-orm';

function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `PostgreSQL at DATABASE_URL: ${describeError(error.cause)}`;
  }
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its cause without a stack trace and exits with code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

/** Calls shutDown once, although npm and the terminal each deliver the signal of one Ctrl-C. */
export function onShutdownSignal(shutDown: () => Promise<void>): void {
  let isShuttingDown = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isShuttingDown) return;
      isShuttingDown = true;
      runMain(shutDown);
    });
  }
}
