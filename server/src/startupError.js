/** A failure that the person who ran the command can fix. Its message names the fix. */
export class StartupError extends Error {}

/** Runs an entry point. A StartupError is printed as one message, with no stack trace. */
export async function runEntryPoint(run) {
  try {
    await run();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
