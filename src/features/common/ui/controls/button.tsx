import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { CONTROL_RADIUS, useTheme, type ColorToken } from '../theme';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorToken; fill?: ColorToken; border?: ColorToken }
> = {
  primary: { text: 'onAccent', fill: 'accent', border: 'accent' },
  secondary: { text: 'text', fill: 'surface', border: 'border' },
  destructive: { text: 'error', fill: 'surface', border: 'border' },
  link: { text: 'accent' },
};

interface ButtonProps extends TouchableProps {
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

/** A button that another component renders on its caller's behalf. */
export interface Action {
  label: string;
  onPress: () => void;
}

export function Button({ variant = 'primary', icon, style, ...props }: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, border } = VARIANT_COLORS[variant];
  const boxStyle = fill &&
    border && [styles.box, { backgroundColor: colors[fill], borderColor: colors[border] }];
  return (
    <Touchable style={[styles.button, boxStyle, style]} {...props}>
      {icon && <Icon icon={icon} size={18} color={text} />}
      <Text variant="labelStrong" color={text} isCentred>
        {props.label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowItem: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  button: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  box: { borderWidth: 1, borderRadius: CONTROL_RADIUS, paddingHorizontal: 16, paddingVertical: 8 },
});
