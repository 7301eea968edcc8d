import { Component, type ReactNode } from 'react';
import { useT } from '@/hooks/language/useLanguage';
import { StateCard } from '../ui/StateCard';
import { Column } from './Column';

function CrashState({ retry }: { retry(): void }) {
  const t = useT();
  return (
    <Column fill justify="center">
      <StateCard
        icon="construct-outline"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Column>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <CrashState retry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
