export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns `value` modulo `divisor`, from 0 up to `divisor` even when `value` is negative. */
export function modulo(value: number, divisor: number): number {
  'worklet';
  return ((value % divisor) + divisor) % divisor;
}
