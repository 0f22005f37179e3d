import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../theme';

/** A decorative icon: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'link' }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
