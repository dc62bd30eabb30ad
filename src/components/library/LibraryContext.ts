import { createContext } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { Prompts } from './usePrompts';

export interface LibraryContextValue extends Prompts {
  /**
   * Runs `write`. If it rejects, resolves with false and shows `failureText` with a Retry button
   * that runs it again.
   */
  attemptWrite(failureText: string, write: () => Promise<void>): Promise<boolean>;
  /** Withdraws the offer to retry. */
  dismissFailure(): void;
}

export const LibraryContext = createContext<LibraryContextValue | null>(null);

export function useLibraryContext(): LibraryContextValue {
  return useRequiredContext(LibraryContext, 'LibraryProvider');
}
