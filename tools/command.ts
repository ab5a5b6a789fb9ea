import path from 'node:path';

/** Runs a tool's entry point, and reports a failure as one line and a non-zero exit code. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(`Error: ${error.message}`);
    process.exitCode = 1;
  });
}

/** npm runs scripts in the package root and passes the caller's directory as INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

/** Returns `choices[value]`. Throws an error that lists the valid values of `optionName`. */
export function selectChoice<Choice>(
  optionName: string,
  value: string,
  choices: Record<string, Choice>,
): Choice {
  if (!Object.hasOwn(choices, value)) {
    throw new Error(
      `${optionName} is "${value}"; expected one of: ${Object.keys(choices).join(', ')}.`,
    );
  }
  return choices[value];
}
