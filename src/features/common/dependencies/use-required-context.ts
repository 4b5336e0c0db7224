import { use, type Context } from 'react';

/** Reads `context`, and throws if no `providerName` is above the calling component. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`This component must be rendered inside <${providerName}>`);
  return value;
}
