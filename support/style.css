/* The colors are those of constants/theme.ts; test/e2e/support-page.spec.ts compares them. */
:root {
  --screen: #0a1226;
  --card: #111d38;
  --inset: #162547;
  --card-border: #294273;
  --foreground: #f2f6fa;
  --subdued: #bfcbdd;
  --muted: #8a9bb8;
  --accent: #2ebfbf;
  --on-accent: #06101f;
  --warning: #fbbf24;
  color-scheme: dark;
  scroll-padding-top: 24px;
  -webkit-text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 32px 56px;
  max-width: 1080px;
  margin: auto;
  padding: 24px 16px 64px;
  background: var(--screen);
  color: var(--subdued);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
}

h1,
h2,
h3,
strong,
dt,
summary {
  color: var(--foreground);
  font-weight: 600;
}

h1 {
  font-size: clamp(2rem, 6vw, 3rem);
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.12;
}

h2 {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.25;
}

h3 {
  font-size: 1.125rem;
}

a {
  color: var(--accent);
}

ol,
ul {
  display: grid;
  gap: 8px;
  padding-left: 24px;
}

::marker {
  color: var(--accent);
}

code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--inset);
  color: var(--foreground);
  font:
    0.875em ui-monospace,
    Consolas,
    monospace;
}

header,
main,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  gap: 56px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 16px;
  font-size: 1.25rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

nav a {
  flex: auto;
  padding: 11px 8px;
  border: 1px solid var(--card-border);
  border-radius: 10px;
  color: var(--subdued);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

nav a:is(:hover, :active) {
  background: var(--card);
  color: var(--accent);
}

@media (min-width: 900px) {
  body {
    grid-template-columns: 180px minmax(0, 1fr);
    padding: 48px 32px 96px;
  }

  header {
    grid-column: 1 / -1;
    padding-bottom: 32px;
    border-bottom: 1px solid var(--card-border);
  }

  nav {
    position: sticky;
    top: 24px;
    flex-direction: column;
    align-self: start;
    gap: 0;
    margin-left: -9px;
  }

  nav a {
    border-color: transparent;
    text-align: left;
  }
}
