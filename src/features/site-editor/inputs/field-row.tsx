import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SiteFormInput } from '@/domain/custom-site/site-form';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { FieldMessage } from './field-message';
import { FormTextInput, type FormTextInputProps, type TextFieldName } from './form-text-input';

function FieldError({ name }: { name: TextFieldName }): ReactNode {
  const { getFieldState } = useFormContext<SiteFormInput>();
  const formState = useFormState<SiteFormInput>({ name });
  const message = getFieldState(name, formState).error?.message;
  // The key announces the error again after each refused Save.
  return message && <FieldMessage key={formState.submitCount} tone="error" message={message} />;
}

/** Text fields side by side, with their errors below at full width. Large text stacks them. */
export function FieldRow({ fields }: { fields: FormTextInputProps[] }): ReactNode {
  const isTextLarge = useIsTextLarge();
  if (isTextLarge && fields.length > 1) {
    return fields.map((field) => <FieldRow key={field.label} fields={[field]} />);
  }
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {fields.map((field, index) => (
          <FormTextInput key={index} {...field} />
        ))}
      </View>
      {fields.map(({ name }) => (
        <FieldError key={name} name={name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
});
