export const PAGE_STYLE = `
:root { color-scheme: light dark; --page: #f3f5f9; --panel: #fff; --line: #e3e9ef;
  --outline: #c3cad5; --text: #1d2129; --secondary: #565c69 }
@media (prefers-color-scheme: dark) {
  :root { --page: #151820; --panel: #1d2129; --line: #2c313c;
    --outline: #474e5c; --text: #f3f5f9; --secondary: #a0a6b2 }
}
* { box-sizing: border-box; margin: 0 }
body { display: grid; gap: 16px; max-width: 440px; margin: auto; padding: 16px;
  background: var(--page); color: var(--text); font: 15px/22px system-ui, sans-serif;
  overflow-wrap: anywhere }
header { display: flex; align-items: center; justify-content: space-between; gap: 16px;
  min-height: 52px; padding: 0 20px; border-radius: 22px; background: #0c0c0e; color: #c9c9d1;
  font-size: 13px }
header b { color: #fff; font-size: 22px }
main { overflow: hidden; border: 1px solid var(--line); border-radius: 28px;
  background: var(--panel) }
img { display: block; width: 100%; max-height: 45vh; aspect-ratio: 1; object-fit: cover }
section { display: grid; gap: 8px; padding: 24px }
h1 { font-size: 22px; line-height: 28px }
strong { font-size: 26px; line-height: 32px }
p { margin-bottom: 8px; color: var(--secondary) }
a { display: grid; place-items: center; min-height: 52px; padding: 4px 16px;
  border: 1px solid var(--outline); border-radius: 26px; color: inherit; font-weight: 600;
  text-align: center; text-decoration: none }
a:active { opacity: 0.7 }
#open-app { border: 0; background: #c92a52; color: #fff }
footer { padding: 0 16px; color: var(--secondary); font-size: 13px; line-height: 18px;
  text-align: center }
`;

const APP_LAUNCH_TIMEOUT_MS = 2_000;

/**
 * A page cannot detect whether the app is installed. If it keeps the focus after a click on the app
 * link, it navigates to the web version.
 */
export const PAGE_SCRIPT = `
let fallbackTimer;
const cancelFallback = () => clearTimeout(fallbackTimer);
const openWebVersion = () => location.assign(document.getElementById('open-web').href);
document.getElementById('open-app').addEventListener('click', () => {
  cancelFallback();
  fallbackTimer = setTimeout(openWebVersion, ${APP_LAUNCH_TIMEOUT_MS});
});
window.addEventListener('blur', cancelFallback);
document.addEventListener('visibilitychange', cancelFallback);
`;
