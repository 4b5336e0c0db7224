import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from '../icon';
import { IconButton } from './icon-button';
import { Card } from '../layout/card';
import { CONTROL_RADIUS, TOUCH_TARGET, useTheme } from '../theme';
import { TEXT_VARIANTS } from '../typography';

interface SearchFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Called by the keyboard's search key. */
  onSubmit?: () => void;
}

export function SearchField({
  ref,
  label,
  placeholder,
  value,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <Card style={styles.field}>
      <Icon icon={Search} size={20} color="textSecondary" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={20}
          color="textSecondary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: CONTROL_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
