import type { Language } from '../language/languages';

export interface ShareTarget {
  type: 'listing' | 'seller';
  id: string;
}

/** The URL of the preview page. Messaging apps don't make `mahog://` links tappable. */
export const buildShareUrl = (functionsUrl: string, target: ShareTarget, language: Language) =>
  `${functionsUrl}/page-share?${target.type}=${encodeURIComponent(target.id)}&lang=${language}`;
