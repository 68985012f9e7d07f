import { Component, type ReactNode } from 'react';
import App from '../../App';
import type { Device } from '../platform/device/device';
import type { AppDependencies } from '../types/dependencies';
import { StartupErrorScreen } from './StartupErrorScreen';

interface AppLauncherProps {
  device: Device;
  loadDependencies(): Promise<AppDependencies>;
}

interface AppLauncherState {
  dependencies: AppDependencies | null;
  errorMessage: string | null;
}

function buildErrorState(error: unknown): AppLauncherState {
  return {
    dependencies: null,
    errorMessage: error instanceof Error ? error.message : String(error),
  };
}

/** Loads the dependencies behind the launch screen, and catches errors from before App's own boundary exists. */
export class AppLauncher extends Component<AppLauncherProps, AppLauncherState> {
  state: AppLauncherState = { dependencies: null, errorMessage: null };

  static getDerivedStateFromError = buildErrorState;

  componentDidMount(): void {
    this.launchApp();
  }

  launchApp = (): void => {
    this.props.loadDependencies().then(
      dependencies => this.setState({ dependencies, errorMessage: null }),
      error => this.setState(buildErrorState(error)),
    );
  };

  render(): ReactNode {
    const { dependencies, errorMessage } = this.state;
    if (errorMessage !== null) {
      return (
        <StartupErrorScreen
          device={this.props.device}
          errorMessage={errorMessage}
          onRetry={this.launchApp}
        />
      );
    }
    return dependencies && <App dependencies={dependencies} />;
  }
}
