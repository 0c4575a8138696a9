import type { CategoryId } from '@ramal/core';
import type { LucideIcon } from 'lucide-react-native';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import type { Tone } from './theme';

export type TileAppearance = { icon: LucideIcon; tone: Tone };

export const CATEGORY_APPEARANCE: Record<CategoryId, TileAppearance> = {
  airtime: { icon: Smartphone, tone: 'blue' },
  tv: { icon: Tv, tone: 'violet' },
  pins: { icon: Gamepad2, tone: 'warning' },
  other: { icon: LayoutGrid, tone: 'success' },
};
