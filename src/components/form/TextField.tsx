import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import {RevealFieldContext} from '@/components/layout/useFieldScrolling';
import {Typography} from '@/components/Typography';
import {countCharacters} from '@/domain/inputRules';
import type {InputRule} from '@/hooks/useInputRules';
import {colors, fonts, radii, sizes, spacing, typography} from '@/theme';

import {FieldError} from './FieldError';
import {FieldLabel} from './FieldLabel';

export interface TextFieldProps extends TextInputProps {
  /** The field's name in the surrounding FormProvider. */
  name: string;
  label: string;
  rule: InputRule;
  note?: string;
  /** Shows a counter. Longer text gets an error from `rule`; it is never cut. */
  characterLimit?: number;
  isCode?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  name,
  label,
  rule,
  note,
  characterLimit,
  isCode,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {field, fieldState} = useController({name, rules: {validate: rule}});
  const errorMessage = fieldState.error?.message;
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);

  useEffect(() => {
    if (isFocused) {
      revealField(containerRef.current);
      return () => revealField(null);
    }
  }, [fieldState.error, isFocused, revealField]);

  const characterCount = countCharacters(field.value);
  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <FieldLabel label={label} note={note} />
      <View style={styles.box}>
        <View
          style={[
            styles.border,
            isFocused && styles.focused,
            errorMessage !== undefined && styles.invalid,
          ]}
        />
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorMessage ?? note}
          placeholderTextColor={colors.textSecondary}
          submitBehavior={inputProps.multiline ? 'newline' : 'submit'}
          {...inputProps}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          style={[
            styles.input,
            isCode && styles.code,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {characterLimit !== undefined && (
          <Typography
            variant="secondary"
            color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            style={styles.counter}>
            {`${characterCount}/${characterLimit}`}
          </Typography>
        )}
        {trailing}
      </View>
      {errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {alignItems: 'center', flexDirection: 'row', paddingRight: spacing.xs},
  // A separate layer, so that the thicker states do not move the text.
  border: {
    ...StyleSheet.absoluteFill,
    borderColor: colors.outline,
    borderRadius: radii.input,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  focused: {borderColor: colors.primary, borderWidth: 2},
  invalid: {borderColor: colors.error, borderWidth: 2},
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    minHeight: sizes.input,
    minWidth: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md + 2,
  },
  code: {fontFamily: fonts.mono, fontSize: 18, letterSpacing: 1},
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  counter: {flexShrink: 0, marginRight: spacing.md},
});
