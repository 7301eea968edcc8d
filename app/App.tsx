import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { LazyComponentsContext } from '@/components/layout/LazyComponentsContext';
import { DirectionView } from '@/components/ui/DirectionView';
import { useLanguageReady } from '@/hooks/language/useLanguage';
import { useColors } from '@/hooks/theme/useColors';
import { Navigator } from './Navigator';
import { useLazyChunk } from './useLazyChunk';

export function App() {
  const isLanguageReady = useLanguageReady();
  const chunk = useLazyChunk((state) => state.chunk);
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: useColors().page }}
    >
      {isLanguageReady && (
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
