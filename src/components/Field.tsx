import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, space, typing } from '../styles/theme';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Keeps what is typed out of the device's autofill store. */
export const PRIVATE_INPUT = { autoCapitalize: 'characters', autoComplete: 'off', importantForAutofill: 'no' } as const;

export function Field({ label, hint, error, trailing, onBlur, ...rest }: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text bold size="small" color="label">
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          style={typing}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {trailing}
      </View>
      {(error ?? hint) !== undefined && (
        <Text role={error ? 'alert' : undefined} size="small" color={error ? 'error' : 'secondary'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    paddingLeft: space.page,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  wrong: { borderColor: colors.error },
});
