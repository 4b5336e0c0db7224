import { useState, type ReactNode } from 'react';
import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { SiteFormInput } from '@/domain/custom-site/site-form';
import { joinDetails } from '@/features/common/text/format';
import { Text } from '@/features/common/ui/text';
import { CONTROL_RADIUS, TOUCH_TARGET, useTheme } from '@/features/common/ui/theme';
import { getMaxFontScale, TEXT_VARIANTS } from '@/features/common/ui/typography';

export type TextFieldName = FieldPathByValue<SiteFormInput, string>;

/** The number pads have no letters, and on iOS no minus sign. */
export const ALPHANUMERIC_KEYBOARD = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  autoCapitalize: 'characters',
} as const;

export interface FormTextInputProps extends Omit<TextInputProps, 'onBlur'> {
  name: TextFieldName;
  label: string;
  /** Shown after the text, unless the text names a unit of its own. */
  unit?: string;
  /** How the app reads the text, shown beside the label. */
  interpretation?: string;
  /** A control after the text box. */
  accessory?: ReactNode;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
  /** Called after one edit adds several characters, which a keystroke does not. */
  onPaste?: () => void;
  onBlur?: () => void;
}

export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

export function FormTextInput({
  name,
  label,
  unit,
  interpretation,
  accessory,
  nextName,
  onPaste,
  onBlur,
  ...props
}: FormTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { getValues, setFocus } = useFormContext<SiteFormInput>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<SiteFormInput, TextFieldName>({ name });
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  const validBorderColor = isFocused ? colors.text : colors.border;
  const boxColors = {
    backgroundColor: isFocused ? colors.surface : colors.background,
    borderColor: error ? colors.error : validBorderColor,
  };
  const returnKeyProps: TextInputProps | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };

  function changeText(text: string): void {
    const addedLength = text.length - getValues(name).length;
    onChange(text);
    if (addedLength > 1) onPaste?.();
  }

  function endEditing(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <FieldLabel>{label}</FieldLabel>
        {interpretation !== undefined && <Text variant="caption">{interpretation}</Text>}
      </View>
      <View style={styles.inputRow}>
        <View style={[styles.box, boxColors]}>
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={joinDetails(error?.message, unit && `In ${unit}`, interpretation)}
            value={value}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={endEditing}
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint={props.multiline ? 'enter' : 'done'}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={getMaxFontScale(fontSize)}
            style={[
              styles.input,
              props.multiline && styles.multiline,
              { color: colors.text, fontFamily, fontSize },
            ]}
            {...returnKeyProps}
            {...props}
          />
          {unit !== undefined && !/[a-z]/i.test(value) && (
            <Text aria-hidden variant="label" color="textSecondary" style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: 4 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  inputRow: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    // The border of `box` is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingTop: 12, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: 12 },
});
