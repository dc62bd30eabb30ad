import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Thunk } from '../../utils/thunk';
import { LANCARAN } from '../cycle/forms';
import { createComposition, type Composition } from './composition';

const MAX_UNDO_ENTRY_COUNT = 50;

export interface UndoEntry {
  readonly compositionSnapshot: Composition;
  readonly label: string;
}

export interface CompositionState {
  readonly current: Composition;
  /** What `current` was when last opened or saved. null if that is unknown, so it is unsaved. */
  readonly baseline: Composition | null;
  readonly undoEntries: readonly UndoEntry[];
  readonly redoEntries: readonly UndoEntry[];
  /** The gesture that made the newest undo entry. */
  readonly gestureId: string | null;
}

export interface WithComposition {
  readonly composition: CompositionState;
}

/** The fields that edits change and undo restores. The others belong to saving. */
const EDITABLE_FIELDS = ['tempo', 'cycleShapeId', 'gonganCount', 'baseMuted', 'tracks'] as const;

function hasSameContent(first: Composition, second: Composition): boolean {
  return EDITABLE_FIELDS.every(field => first[field] === second[field]);
}

function copyContent(target: Composition, source: Composition): Composition {
  return { ...target, ...Object.fromEntries(EDITABLE_FIELDS.map(field => [field, source[field]])) };
}

function createState(current: Composition, baseline: Composition | null): CompositionState {
  return { current, baseline, undoEntries: [], redoEntries: [], gestureId: null };
}

/** Restores the newest entry of one stack, and pushes the current content on the other. */
function restoreEntry(
  state: CompositionState,
  sourceStack: 'undoEntries' | 'redoEntries',
  targetStack: 'undoEntries' | 'redoEntries',
): CompositionState {
  const entry = state[sourceStack].at(-1);
  if (!entry) {
    return state;
  }
  return {
    ...state,
    current: copyContent(state.current, entry.compositionSnapshot),
    [sourceStack]: state[sourceStack].slice(0, -1),
    [targetStack]: [...state[targetStack], { ...entry, compositionSnapshot: state.current }],
    gestureId: null,
  };
}

interface Edit {
  readonly composition: Composition;
  readonly label: string;
  readonly gestureId?: string;
}

function applyEdit(state: CompositionState, edit: Edit): CompositionState {
  if (hasSameContent(state.current, edit.composition)) {
    return state;
  }
  const entry = { compositionSnapshot: state.current, label: edit.label };
  return {
    ...state,
    // Immer skips a frozen object. It would otherwise visit every new step, up to 24,576 of them.
    current: Object.freeze(edit.composition),
    undoEntries:
      edit.gestureId === state.gestureId
        ? state.undoEntries
        : [...state.undoEntries, entry].slice(-MAX_UNDO_ENTRY_COUNT),
    redoEntries: [],
    gestureId: edit.gestureId ?? null,
  };
}

// The reducers read `original(draft)`: snapshots are compared by identity, which proxies hide.
export const compositionSlice = createSlice({
  name: 'composition',
  initialState: (): CompositionState => {
    const composition = createComposition(LANCARAN);
    return createState(composition, composition);
  },
  reducers: {
    compositionOpened: (
      _,
      action: PayloadAction<{ composition: Composition; isEdited?: boolean }>,
    ) =>
      createState(
        action.payload.composition,
        action.payload.isEdited ? null : action.payload.composition,
      ),
    /** Takes the saved id, name, tuning and date, and keeps any edit made during the write. */
    compositionSaved: (draft, action: PayloadAction<Composition>): CompositionState => {
      const state = original(draft)!;
      return {
        ...state,
        current: copyContent(action.payload, state.current),
        baseline: action.payload,
      };
    },
    compositionEdited: (draft, action: PayloadAction<Edit>) =>
      applyEdit(original(draft)!, action.payload),
    editUndone: draft => restoreEntry(original(draft)!, 'undoEntries', 'redoEntries'),
    editRedone: draft => restoreEntry(original(draft)!, 'redoEntries', 'undoEntries'),
    historyRewritten: (_, action: PayloadAction<CompositionState>) => action.payload,
  },
});

export const { compositionOpened, compositionSaved, editUndone, editRedone } =
  compositionSlice.actions;

/** Applies `edit` as one undo entry. Consecutive edits with one `gestureId` share an entry. */
export function editComposition(
  label: string,
  edit: (composition: Composition) => Composition,
  gestureId?: string,
): Thunk<WithComposition> {
  return (dispatch, getState) => {
    const composition = edit(selectComposition(getState()));
    dispatch(compositionSlice.actions.compositionEdited({ composition, label, gestureId }));
  };
}

/** Applies `rewrite` to the open composition and all its snapshots, without an undo entry. */
export function rewriteHistory(
  rewrite: (composition: Composition) => Composition,
): Thunk<WithComposition> {
  return (dispatch, getState) => {
    const state = getState().composition;
    const rewriteEntry = (entry: UndoEntry): UndoEntry => ({
      ...entry,
      compositionSnapshot: rewrite(entry.compositionSnapshot),
    });
    const current = rewrite(state.current);
    dispatch(
      compositionSlice.actions.historyRewritten({
        ...state,
        current,
        baseline: selectIsEdited(getState()) ? state.baseline && rewrite(state.baseline) : current,
        undoEntries: state.undoEntries.map(rewriteEntry),
        redoEntries: state.redoEntries.map(rewriteEntry),
      }),
    );
  };
}

export function selectComposition(state: WithComposition): Composition {
  return state.composition.current;
}

/** Whether the open composition has changes that replacing it would lose. */
export function selectIsEdited({ composition }: WithComposition): boolean {
  return !composition.baseline || !hasSameContent(composition.current, composition.baseline);
}
