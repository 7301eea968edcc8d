/** Wraps `contentHtml`, which must already be escaped, in the layout of the local tool pages. */
export const renderDevPage = (title: string, contentHtml: string): string =>
  `<!doctype html><html lang="en"><title>Mahog ${title.toLowerCase()}</title>
  <meta name="viewport" content="width=device-width">
  <style>
    body { font: 15px/1.6 system-ui; max-width: 40rem; margin: 2rem auto; padding: 1rem }
    h2 { font-size: 1rem }
    li { margin: 1rem 0 }
    button { min-height: 44px; margin: 2px; padding: 0 1rem; border: 1px solid; border-radius: 22px }
    [aria-pressed=true] { background: black; color: white }
  </style>
  <h1>${title}</h1>${contentHtml}</html>`;
