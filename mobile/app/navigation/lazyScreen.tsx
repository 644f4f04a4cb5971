import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { LoadingCards } from '@/components/ui/States';
import { shellWording } from '@/constants/shellWording';
import { onConnectionChange } from '@/services/offline/connection';
import { CrashGuard, TroubleScreen } from './CrashGuard';

interface Entry {
  title: string;
  load: () => Promise<unknown>;
}

const made = new WeakMap<Entry, ComponentType>();

/** The component for a screen or tab, which loads its code when first shown. */
export function lazyScreen(entry: Entry): ComponentType {
  if (!made.has(entry)) made.set(entry, loaderFor(entry));
  return made.get(entry)!;
}

// React.lazy would remember a failed download for good, and Suspense holds its fallback for 300 ms.
function loaderFor({ title, load }: Entry): ComponentType {
  let Content: ComponentType | undefined;

  return function LazyScreen(props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'failed' | 'loaded'>(Content ? 'loaded' : 'loading');

    useEffect(() => {
      if (status === 'failed') return onConnectionChange((online) => online && setStatus('loading'));
      if (status === 'loaded') return;
      load().then(
        (component) => {
          Content = component as ComponentType;
          setStatus('loaded');
        },
        (error: unknown) => {
          console.error(error);
          setStatus('failed');
        },
      );
    }, [status]);

    if (status === 'loaded' && Content) {
      return (
        <CrashGuard>
          <Content {...props} />
        </CrashGuard>
      );
    }
    return status === 'failed' ? (
      <TroubleScreen
        title={shellWording.notLoadedTitle}
        message={shellWording.notLoadedBody}
        onRetry={() => setStatus('loading')}
      />
    ) : (
      <Screen title={title}>
        <LoadingCards count={2} />
      </Screen>
    );
  };
}
