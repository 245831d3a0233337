import { Component, type ReactNode } from 'react';
import { Screen, StateView } from '../components';
import { i18n } from '../i18n';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateView
          icon="warning"
          title={i18n.t('launch:crashTitle')}
          body={i18n.t('launch:crashBody')}
          action={{ label: i18n.t('retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
