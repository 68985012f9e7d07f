import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StateMessage } from '../common';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

function CrashMessage({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('retry')} onPress={onRetry} />}>
      <StateMessage
        icon="triangle-exclamation"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}

/** Catches rendering errors. The services live outside React, so uploads continue. */
export class CrashBoundary extends Component<
  PropsWithChildren,
  CrashBoundaryState
> {
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
