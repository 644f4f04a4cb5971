import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { Overlays } from '@/components/ui/Overlays';
import { AppProviders } from '@/providers/AppProviders';
import { SignedInServices } from '@/providers/SignedInServices';
import { restoreSession } from '@/services/session/lifecycle';
import { useSession } from '@/stores/session';
import { readFirstLink, watchLinks } from './navigation/incomingLinks';
import { Navigator } from './navigation/Navigator';
import { CrashGuard } from './navigation/CrashGuard';

export function AppRoot(): ReactElement {
  const [started, setStarted] = useState(false);
  const session = useSession((state) => state.session);

  useEffect(watchLinks, []);
  useEffect(() => {
    void Promise.allSettled([restoreSession(), readFirstLink()]).then(() => setStarted(true));
  }, []);

  return (
    <AppProviders>
      <StatusBar style="light" />
      <CrashGuard>
        {started && (
          <Fragment key={session && `${session.token} ${session.user.role}`}>
            {session && <SignedInServices token={session.token} />}
            <Navigator visitor={session?.user.role ?? 'signedOut'} />
          </Fragment>
        )}
      </CrashGuard>
      <Overlays />
    </AppProviders>
  );
}
