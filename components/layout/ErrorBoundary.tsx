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

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashState retry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
