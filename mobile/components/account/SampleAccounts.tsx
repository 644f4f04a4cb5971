import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Initials } from '@/components/ui/Initials';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { announceFailure } from '@/components/ui/toasts';
import { entryWords, roleNames } from '@/constants/accountWording';
import { worded } from '@/hooks/useSubmit';
import { useEmailSignIn, useSampleAccounts } from '@/services/accounts';

/** The demo's one-tap accounts. The real service has none. */
export function SampleAccounts(): ReactNode {
  const samples = useSampleAccounts();
  const signIn = useEmailSignIn();
  if (samples.length === 0) return null;

  function enter(email: string, password: string): void {
    if (signIn.isPending) return;
    signIn.mutate({ body: { email, password } }, { onError: (error) => announceFailure(worded(error)) });
  }

  return (
    <Column gap="xs">
      <AppText variant="eyebrow" tone="gold" level={2}>
        {entryWords.samples}
      </AppText>
      {samples.map(({ displayName, role, about, email, password }, index) => (
        <ListRow
          key={email}
          aria-label={entryWords.asSample(displayName)}
          leading={<Initials name={displayName} />}
          title={`${displayName} · ${roleNames[role]}`}
          subtitle={about}
          divided={index > 0}
          onPress={() => enter(email, password)}
        />
      ))}
    </Column>
  );
}
