/** Runs `task` and exits. On failure, prints the error message and exits with code 1. */
export function runScript(task: () => Promise<unknown>): void {
  task().then(
    () => process.exit(),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
