import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

/** A thunk that names only the slices and the services that it uses. */
export type Thunk<State, Dependencies = unknown, Result = void> = ThunkAction<
  Result,
  State,
  Dependencies,
  UnknownAction
>;
