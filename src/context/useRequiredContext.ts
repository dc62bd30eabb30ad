import { useContext, type Context } from 'react';

/** Returns a context's value, and throws if its provider is missing. */
export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} is missing above this component`);
  }
  return value;
}
