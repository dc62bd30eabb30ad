import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { areCyclesEqual, type Cycle, type CycleShape } from '../cycle/cycleShape';
import type { WithCycleShapes } from '../cycle/cycleShapesSlice';
import { findCycleShape, LANCARAN } from '../cycle/forms';
import { INSTRUMENTS, type Articulation, type InstrumentId } from '../instruments/instruments';
import { hasArticulation } from '../instruments/samples';
import { compileCycleSchedule } from '../playback/compileSchedule';
import type { Schedule } from '../playback/schedule';
import { selectTempoDefault, selectTuning, type WithSettings } from '../settings/settingsSlice';

interface PlayState {
  readonly instrument: InstrumentId;
  readonly articulation: Articulation;
  readonly shapeId: string;
  /** The shape after taps on the wheel. null until the first tap. */
  readonly editedCycle: Cycle | null;
}

interface WithPlay extends WithCycleShapes {
  readonly play: PlayState;
}

const initialState: PlayState = {
  instrument: 'saron',
  articulation: 'open',
  shapeId: LANCARAN.id,
  editedCycle: null,
};

export const playSlice = createSlice({
  name: 'play',
  initialState,
  reducers: {
    instrumentSelected(state, action: PayloadAction<InstrumentId>) {
      state.instrument = action.payload;
      state.articulation = INSTRUMENTS[action.payload].defaultArticulation;
    },
    /** Ignores one that the instrument lacks: the previous instrument's can still be on screen. */
    articulationSelected(state, action: PayloadAction<Articulation>) {
      if (hasArticulation(state.instrument, action.payload)) {
        state.articulation = action.payload;
      }
    },
    /** Also discards any edits. */
    playShapeSelected(state, action: PayloadAction<CycleShape>) {
      state.shapeId = action.payload.id;
      state.editedCycle = null;
    },
    playCycleEdited: (state, action: PayloadAction<Cycle>) => ({
      ...state,
      editedCycle: action.payload,
    }),
  },
});

export const { instrumentSelected, articulationSelected, playShapeSelected, playCycleEdited } =
  playSlice.actions;

export function selectInstrument(state: WithPlay): InstrumentId {
  return state.play.instrument;
}

export function selectArticulation(state: WithPlay): Articulation {
  return state.play.articulation;
}

/** Returns the selected shape, or Lancaran if that has been deleted. */
export function selectPlayShape(state: WithPlay): CycleShape {
  return findCycleShape(state.cycleShapes, state.play.shapeId) ?? LANCARAN;
}

export function selectPlayCycle(state: WithPlay): Cycle {
  return state.play.editedCycle ?? selectPlayShape(state);
}

export const selectIsPlayCycleEdited = createSelector(
  [selectPlayCycle, selectPlayShape],
  (cycle, shape) => !areCyclesEqual(cycle, shape),
);

export const selectPlaySchedule: (state: WithPlay & WithSettings) => Schedule = createSelector(
  [selectPlayCycle, selectTuning, selectTempoDefault],
  compileCycleSchedule,
);
