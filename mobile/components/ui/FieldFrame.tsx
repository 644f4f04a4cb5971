import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** What every labelled control takes. */
export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return (
    !!message && (
      <AppText variant="small" tone="error" role="alert">
        {message}
      </AppText>
    )
  );
}

/** A label above a control and its error or hint below. `aside` sits opposite the label. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  aside,
  children,
}: FieldProps & { aside?: string; children: ReactNode }): ReactElement {
  return (
    <Column style={styles.frame}>
      {!hideLabel && (
        <Row>
          <AppText variant="label" grow>
            {label}
          </AppText>
          {!!aside && (
            <AppText variant="label" tone="gold">
              {aside}
            </AppText>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && (
          <AppText variant="small" tone="quiet">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

/** The outline that typed and picked fields share. */
export const fieldBox = StyleSheet.create({
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corners.field,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.goldInk, boxShadow: `0 0 0 2px ${palette.gold}` },
  invalid: { borderColor: palette.error },
  locked: { backgroundColor: palette.sunken },
});

const styles = StyleSheet.create({ frame: { gap: space.xs + 2 } });
