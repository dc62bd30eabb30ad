import { memo, type ComponentType } from 'react';

interface IconProps {
  size: number;
  color: string;
  fill?: string;
  strokeWidth?: number;
}

/** An icon from `lucide-react-native/icons/<name>`. */
export type Icon = ComponentType<Partial<IconProps>>;

/** Draws an icon, and keeps its SVG from rendering again with the control around it. */
export const IconView = memo(function MemoizedIcon({
  icon: Drawing,
  ...props
}: IconProps & { icon: Icon }) {
  return <Drawing {...props} />;
});
