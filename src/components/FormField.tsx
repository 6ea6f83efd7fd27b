import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Text } from '../i18n/text';
import { useText } from '../i18n/useText';
import { Field, type FieldProps } from './Field';

interface Props<Typed extends FieldValues, Parsed> extends FieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Typed, Parsed>): ReactNode {
  const { t } = useText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const fault = fieldState.error?.message as keyof Text['invalid'] | undefined;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fault && t(`invalid.${fault}`)}
      {...rest}
    />
  );
}
