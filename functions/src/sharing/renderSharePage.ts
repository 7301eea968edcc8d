import escapeHtml from 'escape-html';
import type { Language } from '@/domain/language/languages';
import { translators } from '@/locales/translators';
import type { MessageKey } from '@/locales/types';
import { PAGE_SCRIPT, PAGE_STYLE } from './pageAssets';
import type { Preview } from './previews';

const LOCALES = {
  en: { direction: 'ltr', openGraphLocale: 'en_GB' },
  he: { direction: 'rtl', openGraphLocale: 'he_IL' },
};

const renderOpenGraphTag = (property: string, content?: string) =>
  content ? `<meta property="og:${property}" content="${escapeHtml(content)}">` : '';

export function renderSharePage(preview: Preview, language: Language, webUrl: string): string {
  const { headline, title, description, price, photoUrl, path } = preview;
  const { direction, openGraphLocale } = LOCALES[language];
  const t = translators[language];
  const renderMessage = (key: MessageKey) => escapeHtml(t(key));
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(headline)}</title>
  ${renderOpenGraphTag('type', 'website')}
  ${renderOpenGraphTag('site_name', t('common.appName'))}
  ${renderOpenGraphTag('locale', openGraphLocale)}
  ${renderOpenGraphTag('title', headline)}
  ${renderOpenGraphTag('description', description)}
  ${renderOpenGraphTag('image', photoUrl)}
  <meta name="twitter:card" content="summary_large_image">
  <style>${PAGE_STYLE}</style>
</head>
<body>
  <header><b>${renderMessage('common.appName')}</b>${renderMessage('home.eyebrow')}</header>
  <main>
    ${photoUrl ? `<img src="${escapeHtml(photoUrl)}" alt="">` : ''}
    <section>
      <h1><bdi>${escapeHtml(title)}</bdi></h1>
      ${price ? `<strong><bdi>${escapeHtml(price)}</bdi></strong>` : ''}
      <p>${escapeHtml(description)}</p>
      <a id="open-app" href="${escapeHtml(`mahog://${path}`)}">${renderMessage('sharing.page.openApp')}</a>
      <a id="open-web" href="${escapeHtml(`${webUrl}/${path}`)}">${renderMessage('sharing.page.openWeb')}</a>
    </section>
  </main>
  <footer>${renderMessage('detail.caution')}</footer>
  <script>${PAGE_SCRIPT}</script>
</body>
</html>`;
}
