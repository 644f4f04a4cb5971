import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export const SignInScreen = (): ReactElement => <Screen title="Sign in" />;
