declare function print(line: string): void;

/** Writes `value` as JSON to the standard output of the Hermes VM, which has no `console`. */
export function printOutput(value: unknown): void {
  print(JSON.stringify(value));
}
