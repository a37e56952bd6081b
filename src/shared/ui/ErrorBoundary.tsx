import { Component, type PropsWithChildren } from 'react';
import { EmptyState } from './EmptyState';
import { Screen, ScrollBody } from './Screen';

export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            expression="worried"
            title="画面を表示できませんでした"
            message="解答した記録は保存されています。"
            action={{
              label: 'ホームに戻る',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
