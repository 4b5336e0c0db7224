import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconProps } from '../icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = IconProps & TouchableProps;

export function IconButton({
  icon,
  size = 24,
  color,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon icon={icon} size={size} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
