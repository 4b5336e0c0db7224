import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextInput, type FormTextInputProps, type TextFieldName } from './form-text-input';
import type { SiteFormInput } from '../../domain/site-form';
import { Hint } from '../ui/hint';
import { useIsTextLarge } from '../ui/use-is-text-large';

function FieldError({ name }: { name: TextFieldName }): ReactNode {
  const { getFieldState } = useFormContext<SiteFormInput>();
  const message = getFieldState(name, useFormState<SiteFormInput>({ name })).error?.message;
  if (message === undefined) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <Hint icon={CircleAlert} color="error">
        {message}
      </Hint>
    </View>
  );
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
        {fields.map((field) => (
          <FormTextInput key={field.label} {...field} />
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
