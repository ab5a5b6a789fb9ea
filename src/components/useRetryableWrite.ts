import { useCallback, useState } from 'react';

interface RetryableWrite<Input> {
  /** Stable while `write` is stable. */
  run: (input: Input) => void;
  /** Repeats the last write with the same input. Null unless that write failed. */
  retry: (() => void) | null;
}

/** Retains the input of a failed `write` whose control cannot repeat it, such as a swipe. */
export function useRetryableWrite<Input>(
  write: (input: Input) => Promise<void>,
): RetryableWrite<Input> {
  const [failure, setFailure] = useState<{ input: Input } | null>(null);
  const run = useCallback(
    (input: Input) => {
      setFailure(null);
      write(input).catch(() => setFailure({ input }));
    },
    [write],
  );
  return { run, retry: failure && (() => run(failure.input)) };
}
