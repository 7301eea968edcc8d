import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { LazyComponentsContext } from '@/components/layout/LazyComponentsContext';
import { StartupError } from '@/components/layout/StartupError';
import { DirectionView } from '@/components/ui/DirectionView';
import { useLanguageStatus } from '@/hooks/language/useLanguage';
import { useColors } from '@/hooks/theme/useColors';
import { Navigator } from './Navigator';
import { useLazyChunk } from './useLazyChunk';

export function App() {
  const languageStatus = useLanguageStatus();
  const chunk = useLazyChunk((state) => state.chunk);
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: useColors().page }}
    >
      {languageStatus === 'failed' && <StartupError />}
      {languageStatus === 'ready' && (
        <DirectionView style={{ flex: 1 }}>
          <ErrorBoundary>
            <LazyComponentsContext value={chunk?.components ?? null}>
              <Navigator />
            </LazyComponentsContext>
            {chunk && <chunk.BackgroundTasks />}
          </ErrorBoundary>
        </DirectionView>
      )}
    </SafeAreaProvider>
  );
}
