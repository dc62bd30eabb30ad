import { memo } from 'react';
import { useAppSelector, type AppState } from '../../context/store';
import { selectComposition, selectIsEdited } from '../../modules/composition/compositionSlice';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { findCycleShape } from '../../modules/cycle/forms';
import { describeShape, describeSummary } from '../../modules/library/descriptions';
import type { CompositionSummary } from '../../modules/library/schemas';
import { EMPTY_CYCLE } from './EmptyCard';
import { ItemCard, type ItemActions } from './ItemCard';

interface Props<Item> {
  item: Item;
  actions: ItemActions<Item>;
}

function selectOpenStatus(state: AppState, id: string): string | undefined {
  if (selectComposition(state).id !== id) {
    return undefined;
  }
  return selectIsEdited(state) ? 'Open · unsaved changes' : 'Open in Compose';
}

export const CompositionCard = memo(function CompositionCardView(props: Props<CompositionSummary>) {
  const { id, cycleShapeId } = props.item;
  const shape = useAppSelector(state => findCycleShape(state.cycleShapes, cycleShapeId));
  const status = useAppSelector(state => selectOpenStatus(state, id));
  return (
    <ItemCard
      {...props}
      cycle={shape ?? EMPTY_CYCLE}
      description={describeSummary(props.item)}
      status={status}
    />
  );
});

export const ShapeCard = memo(function ShapeCardView(props: Props<CycleShape>) {
  return <ItemCard {...props} cycle={props.item} description={describeShape(props.item)} />;
});
