import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CycleShape } from './cycleShape';

export interface WithCycleShapes {
  /** The user's own shapes. */
  readonly cycleShapes: readonly CycleShape[];
}

export const cycleShapesSlice = createSlice({
  name: 'cycleShapes',
  initialState: [] as readonly CycleShape[],
  reducers: {
    customShapesChanged: (_, action: PayloadAction<readonly CycleShape[]>) => action.payload,
  },
});

export const { customShapesChanged } = cycleShapesSlice.actions;

export function selectCustomShapes(state: WithCycleShapes): readonly CycleShape[] {
  return state.cycleShapes;
}
