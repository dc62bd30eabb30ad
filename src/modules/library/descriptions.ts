import { formatCount } from '../../utils/text';
import type { CycleShape } from '../cycle/cycleShape';
import { TUNING_NAMES } from '../instruments/tuning';
import type { CompositionSummary } from './schemas';

const MAX_LISTED_NAME_COUNT = 5;

/** Returns "Today", "Yesterday", "3 Jan" or "3 Jan 2026", in the device's time zone. */
function formatDate(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) {
    return 'Today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year });
}

export function describeSummary(summary: CompositionSummary, now = new Date()): string {
  return [
    TUNING_NAMES[summary.tuning],
    formatCount(summary.trackCount, 'track'),
    formatDate(new Date(summary.updatedAt), now),
  ].join(' · ');
}

export function describeShape(shape: CycleShape): string {
  return `${formatCount(shape.beats, 'beat')} · ${formatCount(shape.markers.length, 'stroke')}`;
}

/** Says what deleting a shape does to the compositions named `names`, which use it. */
export function describeShapeDeletion(names: readonly string[]): string {
  if (names.length === 0) {
    return 'No composition uses this shape. This cannot be undone.';
  }
  const parts = names.slice(0, MAX_LISTED_NAME_COUNT).map(name => `“${name}”`);
  if (names.length > parts.length) {
    parts.push(`${names.length - parts.length} more`);
  }
  return parts.length === 1
    ? `${parts[0]} uses this shape. It will change to Lancaran and keep every note.`
    : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)} use this shape. ` +
        'They will change to Lancaran and keep every note.';
}
