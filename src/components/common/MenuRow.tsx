/** A settings or actions menu entry. */

import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from './ListRow';
import { IconTile } from './Tile';

type MenuRowProps = {
  icon: LucideIcon;
  label: string;
  description?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
};

export function MenuRow({
  icon,
  label,
  description,
  value,
  destructive = false,
  ...rowProps
}: MenuRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={
        <IconTile icon={icon} tone={destructive ? 'danger' : 'neutral'} />
      }
      title={label}
      titleColor={destructive ? 'danger' : 'text'}
      subtitle={description}
      detail={value}
      chevron={!destructive}
    />
  );
}
