// The style sheet of the server's pages, with the app's light and dark tokens.

export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --page: #f1f2f6; --card: #fff; --text: #111216; --secondary: #61646c;
  --hairline: #e3e4e8; --border: #8a8d95; --accent: #0761e0; --on-accent: #fff;
  --bad: #c4261d; --bad-tint: #fde9e7; --panel: #0b0c0f; --amber: #ffc043;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #1b1c1f; --card: #2e3035; --text: #f6f7f9; --secondary: #a2a5ad;
    --hairline: #393b41; --accent: #5aa4ff; --on-accent: #06142b;
    --bad: #ff7a70; --bad-tint: #3d1614;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 640px; margin: 0 auto; padding: clamp(12px, 5vw, 48px) 12px;
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.55 Inter, system-ui, sans-serif;
}
header {
  display: flex; align-items: center; gap: 12px; padding: 20px clamp(20px, 6vw, 40px);
  border-radius: 22px 22px 0 0; background: var(--panel); color: var(--amber);
  font: 700 1rem/1.3 'JetBrains Mono', ui-monospace, monospace;
  letter-spacing: 0.12em; text-transform: uppercase;
}
header svg { flex: none; padding: 7px; border-radius: 10px; background: var(--amber); color: var(--panel); }
main { padding: clamp(20px, 6vw, 40px); border-radius: 0 0 22px 22px; background: var(--card); }
main > :last-child { margin-bottom: 0; }
h1 { margin: 0 0 12px; font-size: 1.875rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 24px 0 8px; padding-top: 24px; border-top: 1px solid var(--hairline); font-size: 1.125rem; }
p, ul { margin: 0 0 16px; }
ul { padding-left: 20px; }
li + li { margin-top: 6px; }
li::marker { color: var(--border); }
a { display: inline-block; padding: 10px 0; color: var(--accent); font-weight: 600; }
form { margin: 24px 0 16px; }
label { display: block; margin-bottom: 6px; color: var(--secondary); font-size: 0.875rem; font-weight: 500; }
input, button { width: 100%; min-height: 50px; padding: 8px 16px; border-radius: 12px; font: inherit; }
input { margin-bottom: 16px; border: 1px solid var(--border); background: none; color: inherit; }
button { border: 0; background: var(--accent); color: var(--on-accent); font-weight: 600; cursor: pointer; }
button:hover, button:active { opacity: 0.9; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px; padding-top: 12px; font-size: 0.875rem; }
.error { padding: 12px 16px; border-radius: 12px; background: var(--bad-tint); color: var(--bad); }
.destructive { background: var(--bad); }
.code { font: 700 1.5rem 'JetBrains Mono', ui-monospace, monospace; letter-spacing: 0.4em; text-align: center; }
`;
