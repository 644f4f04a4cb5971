import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { shellWording } from '@/constants/shellWording';

interface TroubleProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export const TroubleScreen = ({ title, message, onRetry }: TroubleProps): ReactElement => (
  <Screen title={shellWording.appName}>
    <EmptyState
      icon="alert-circle"
      tone="neutral"
      title={title}
      message={message}
      action={{ label: shellWording.tryAgain, onPress: onRetry }}
    />
  </Screen>
);

/** Keeps a fault in one screen from blanking the app. */
export class CrashGuard extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <TroubleScreen
        title={shellWording.crashTitle}
        message={shellWording.crashBody}
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
