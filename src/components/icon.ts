import type { ComponentType } from 'react';

/** An icon from `lucide-react-native/icons/<name>`. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
