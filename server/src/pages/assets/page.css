@font-face {
  font-family: Outfit;
  font-weight: 400;
  font-display: swap;
  src: url('Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url('Outfit-Bold.ttf');
}

:root {
  --background: #f6f7f3;
  --surface: #fff;
  --surface-variant: #eceee7;
  --border: #e1e4da;
  --text: #111310;
  --text-muted: #5a6157;
  --accent: #566200;
  --primary: #e2f23c;
  --on-primary: #0a0b0a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0b0a;
    --surface: #161816;
    --surface-variant: #222520;
    --border: #2b2e29;
    --text: #fff;
    --text-muted: #a7aea4;
    --accent: #e2f23c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 520px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.card,
.prose {
  display: grid;
  gap: 12px;
}
a {
  color: var(--accent);
}
h1 {
  font-size: 1.75rem;
  line-height: 1.15;
}
h2 {
  font-size: 1.125rem;
}
footer {
  display: flex;
  justify-content: center;
  margin-top: 16px;
}
footer a {
  padding: 12px;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 0 16px;
  font-size: 1.375rem;
  font-weight: 700;
}
.cover {
  display: grid;
  align-content: end;
  justify-items: start;
  gap: 4px;
  min-height: 156px;
  padding: 20px;
  border-radius: 20px;
  background:
    url('court.svg') center / cover,
    linear-gradient(135deg, var(--court-colors));
  color: #fff;
}
.clay {
  --court-colors: #d06a3e, #9c4222;
}
.hard {
  --court-colors: #3573cf, #1c4587;
}
.grass {
  --court-colors: #37934f, #1b5e33;
}
.carpet {
  --court-colors: #7659c4, #473187;
}
.badge {
  margin-bottom: 4px;
  padding: 4px 12px;
  border-radius: 14px;
  background: rgb(0 0 0 / 55%);
  font-size: 0.8125rem;
  font-weight: 700;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.label,
.details dt {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.details:not(:last-child) {
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
}
.details dd:not(:last-child) {
  margin-bottom: 12px;
}
.code {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  user-select: all;
}
.muted {
  color: var(--text-muted);
}
.centered {
  text-align: center;
}
p.prose {
  white-space: pre-line;
}
.prose h2 {
  margin-top: 12px;
}
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button.secondary {
  background: var(--surface-variant);
  color: var(--text);
}
.button:active {
  opacity: 0.8;
}
.sticky-action {
  position: sticky;
  bottom: 0;
  margin: -12px 0;
  padding: 12px 0;
  background: var(--background);
}
.stores {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}
