import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Captioned } from '@/components/ui/Captioned';
import { FormText } from '@/components/ui/FormFields';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { fieldWords } from '@/constants/accountWording';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';

interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** What the keyboard's return key does. */
  onSubmitEditing?: () => void;
}

export const EmailField = <V extends FieldValues, O>(props: FieldProps<V, O>): ReactElement => (
  <FormText
    {...props}
    label={fieldWords.email}
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
  />
);

export const NameField = <V extends FieldValues, O>(props: FieldProps<V, O>): ReactElement => (
  <FormText
    {...props}
    label={fieldWords.name}
    hint={fieldWords.nameHint}
    autoComplete="name"
    autoCapitalize="words"
  />
);

export function PasswordField<V extends FieldValues, O>({
  label = fieldWords.password,
  isNew,
  ...props
}: FieldProps<V, O> & { label?: string; isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormText
      {...props}
      label={label}
      hint={isNew ? fieldWords.passwordHint : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? fieldWords.hide(label) : fieldWords.show(label)}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

const ROLE_CHOICES = [
  { role: 'seeker', icon: 'search' },
  { role: 'agent', icon: 'briefcase' },
] as const;

export function RoleField<V extends FieldValues, O>({ control, name }: FieldProps<V, O>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Column gap="sm" role="radiogroup" aria-label={fieldWords.role}>
      <AppText variant="label">{fieldWords.role}</AppText>
      {ROLE_CHOICES.map(({ role, icon }) => {
        const { title, detail } = fieldWords.roles[role];
        const chosen = field.value === role;
        return (
          <Tappable
            key={role}
            role="radio"
            aria-label={title}
            aria-checked={chosen}
            onPress={() => field.onChange(role)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <Icon name={icon} colour={chosen ? palette.goldInk : palette.quiet} />
            <Captioned caption={detail}>
              <AppText variant="strong">{title}</AppText>
            </Captioned>
            <Icon
              name={chosen ? 'check-circle' : 'circle'}
              colour={chosen ? palette.goldInk : palette.control}
            />
          </Tappable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: corners.button,
    borderColor: palette.outline,
  },
  chosen: { borderColor: palette.gold, backgroundColor: palette.goldWash },
});
