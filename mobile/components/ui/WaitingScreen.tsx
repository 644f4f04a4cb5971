import type { ReactElement, ReactNode } from 'react';
import { Screen } from './Screen';
import { type Loadable, Loaded } from './States';

interface Props {
  title: string;
  query: Loadable<unknown>;
  loading?: ReactNode;
}

/** Stands in for a screen that can't be drawn until a read has answered, and shows why if it fails. */
export function WaitingScreen({ title, query, loading }: Props): ReactElement {
  return (
    <Screen title={title}>
      <Loaded query={query} loading={loading}>
        {() => loading}
      </Loaded>
    </Screen>
  );
}
