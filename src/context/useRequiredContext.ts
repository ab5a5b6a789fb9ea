import { useContext, type Context } from 'react';

/** Returns the value of `context`. Throws if the component has no `providerName` ancestor. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`This hook must be called inside ${providerName}.`);
  }
  return value;
}
