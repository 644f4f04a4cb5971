import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/stores/session';

export const ProfileScreen = (): ReactElement => (
  <Screen title="Profile" subtitle={useAccount().displayName} />
);
