import type { ComponentRef } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useFocusTarget } from '@/hooks/useFocusScope';
import { themed } from '@/hooks/useTheme';
import { fontSizeFor } from '@/services/accessibility/textSize';
import { RADIUS, SPACE, TYPE } from '@/utils/theme';
import { Words } from './Words';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown under the label, and spoken. */
  hint: string;
  /** Shown beside the field. A phone's screen reader must also be told through the announcer. */
  error?: string | null;
}

export function Field({ label, hint, error, ...input }: Props) {
  const styles = useStyles();
  const { ref, notePress } = useFocusTarget<ComponentRef<typeof TextInput>>(false);
  return (
    <View style={styles.field}>
      <View aria-hidden>
        <Words strong>{label}</Words>
        <Words size="caption" color="secondaryText">
          {hint}
        </Words>
      </View>
      <TextInput
        ref={ref}
        onFocus={notePress}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        style={[styles.input, Boolean(error) && styles.invalid]}
        {...input}
      />
      {Boolean(error) && (
        <Words role="alert" color="error">
          {error}
        </Words>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  field: { gap: SPACE.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.md,
    backgroundColor: palette.background,
    color: palette.text,
    fontSize: fontSizeFor(TYPE.lead),
  },
  invalid: { borderWidth: 2, borderColor: palette.error },
}));
