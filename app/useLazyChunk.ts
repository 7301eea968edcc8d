import { create } from 'zustand';
import { AppError } from '@/domain/errors/AppError';
import { setTranslators } from '@/hooks/language/useLanguage';

type LazyChunk = typeof import('./lazyChunk');

export const useLazyChunk = create<{ chunk: LazyChunk | null; error: AppError | null }>(() => ({
  chunk: null,
  error: null,
}));

/**
 * Loads all code that Home does not need. It is a single chunk because Metro hoists modules shared
 * by two lazy chunks into the initial bundle.
 */
export async function loadLazyChunk(): Promise<LazyChunk> {
  try {
    const chunk = useLazyChunk.getState().chunk ?? (await import('./lazyChunk'));
    if (!useLazyChunk.getState().chunk) {
      setTranslators(chunk.translators);
      useLazyChunk.setState({ chunk, error: null });
    }
    return chunk;
  } catch (cause) {
    console.error(cause);
    const error = new AppError('common.errors.unreachable', {}, { cause });
    useLazyChunk.setState({ error });
    throw error;
  }
}
