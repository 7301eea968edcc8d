import type { Language } from '@/domain/language/languages';
import { buildShareUrl, type ShareTarget } from '@/domain/sharing/buildShareUrl';
import type { Backend } from '../firebase/connectBackend';
import { shareMessage } from './shareMessage';

export const createSharingService = ({ config }: Backend) => ({
  /** Resolves to the channel that received the message. */
  shareLink: (target: ShareTarget, headline: string, language: Language) =>
    shareMessage(`${headline}\n${buildShareUrl(config.functionsUrl, target, language)}`),
});
