import { createHash } from 'node:crypto';

export const FONT_WEIGHTS = [400, 600, 700];

const FONT_FACES = FONT_WEIGHTS.map(
  weight => `@font-face {
  font-family: Inter; font-weight: ${weight}; font-display: swap;
  src: url(delete-account/inter-${weight}.woff2);
}`,
);

export const PAGE_STYLES = `
${FONT_FACES.join('\n')}
:root {
  color-scheme: light dark;
  --page: #ffffff; --panel: #f3f6f7; --border: #7f939b; --text: #12222a; --muted: #566970;
  --primary: #0c4a5e; --on-primary: #ffffff; --danger: #b92a24;
  --success: #0b7548; --success-tint: #e2f5eb;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c171c; --panel: #1a2d35; --border: #627a84; --text: #eef4f6; --muted: #9db1b9;
    --primary: #8ad3ea; --on-primary: #0c171c; --danger: #ff948c;
    --success: #62d9a0; --success-tint: #123527;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: 0 auto; padding: 2rem 1rem; overflow-wrap: anywhere;
  background: var(--page); color: var(--text); font: 0.9375rem/1.5 Inter, system-ui, sans-serif;
}
header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 1.5rem; }
main, form { display: grid; gap: 1rem; }
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.02em; }
p { color: var(--muted); }
a { padding: 0.75rem 0; color: var(--primary); font-weight: 600; text-align: center; }
ul { display: grid; gap: 0.5rem; padding: 1rem 1rem 1rem 2rem; border-radius: 12px; background: var(--panel); }
label { display: grid; gap: 0.375rem; font-weight: 600; }
input, button { width: 100%; min-height: 52px; border-radius: 12px; font: inherit; font-size: 1rem; }
input { padding: 0 1rem; border: 1px solid var(--border); background: none; color: inherit; font-weight: 400; }
input[name='code'] { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.4em; text-align: center; }
input[aria-invalid='true'] { border-color: var(--danger); }
button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
button.destructive { background: var(--danger); }
button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
[role='alert'] { margin-top: -0.625rem; color: var(--danger); font-size: 0.8125rem; }
[role='status'] { padding: 1rem; border-radius: 12px; background: var(--success-tint); color: var(--success); font-weight: 600; }
`;

export const PAGE_STYLES_HASH = createHash('sha256')
  .update(PAGE_STYLES)
  .digest('base64');
