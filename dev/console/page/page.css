:root {
  color-scheme: light dark;
  --hero: light-dark(#0c4a5e, #0f5167);
  --link: light-dark(#0c4a5e, #8ad3ea);
  --accent: #ffcb2f;
  --page: light-dark(#ffffff, #0c171c);
  --card: light-dark(#ffffff, #13232a);
  --panel: light-dark(#f3f6f7, #1a2d35);
  --hairline: light-dark(#e1e8eb, #263c45);
  --field-border: light-dark(#7f939b, #627a84);
  --text: light-dark(#12222a, #eef4f6);
  --muted: light-dark(#566970, #9db1b9);
  --brand-tint: light-dark(#e3eff3, #15343f);
  --danger: light-dark(#b92a24, #ff948c);
  --danger-tint: light-dark(#fde9e7, #401b19);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 16px max(16px, 50% - 584px);
  background: var(--hero);
  color: #ffffff;
}

h1 {
  margin-right: auto;
  font-size: 20px;
}

h2 {
  font-size: 16px;
}

#current-mode:not(:empty) {
  padding: 6px 14px;
  border-radius: 999px;
  background: var(--accent);
  color: #12222a;
  font-weight: 600;
}

#error {
  padding: 12px 16px;
  background: var(--danger-tint);
  color: var(--danger);
  text-align: center;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 16px;
  max-width: 1200px;
  margin: auto;
  padding: 16px;
}

.column {
  display: grid;
  align-content: start;
  gap: 16px;
}

section {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
}

.muted,
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
}

.muted {
  margin: 4px 0 12px;
}

.options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 8px;
}

.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  cursor: pointer;
}

.option:hover {
  background: var(--panel);
}

.option:has([type='radio']:checked) {
  border-color: var(--link);
  background: var(--brand-tint);
}

.option input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--link);
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 16px;
  font-weight: 600;
}

.field input {
  width: 130px;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: none;
  font: inherit;
}

.list,
#products {
  max-height: 440px;
  overflow-y: auto;
}

[data-empty]:empty::before {
  content: attr(data-empty);
  display: block;
  padding: 24px 16px;
  border-radius: 12px;
  background: var(--panel);
  color: var(--muted);
  text-align: center;
}

article {
  padding: 12px 0;
  border-top: 1px solid var(--hairline);
}

.row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.row > :last-child {
  flex: none;
  font-variant-numeric: tabular-nums;
}

pre {
  margin-top: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--panel);
  font: inherit;
  white-space: pre-wrap;
}

a {
  color: var(--link);
}
