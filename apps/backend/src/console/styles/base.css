:root {
  color-scheme: light dark;
}

:root[data-theme='light'] {
  color-scheme: light;
}

:root[data-theme='dark'] {
  color-scheme: dark;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font-family: Inter, 'IBM Plex Sans Arabic', system-ui, sans-serif;
  font-size: var(--font-size-body);
  line-height: 1.5;
}

body:lang(ar) {
  font-family: 'IBM Plex Sans Arabic', system-ui, sans-serif;
  line-height: 1.7;
}

h1,
h2,
p,
dl,
dd,
ul {
  margin: 0;
}

h1 {
  font-size: var(--font-size-title);
  line-height: 1.35;
  overflow-wrap: anywhere;
}

h2 {
  font-size: var(--font-size-subheading);
}

a {
  color: var(--color-primary);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: var(--icon-stroke-width);
}

[dir='rtl'] .icon[data-icon^='chevron'] {
  scale: -1 1;
}

.logo {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 7px;
  border-radius: var(--radius-input);
  background: var(--color-on-brand);
}

.logo-drop {
  fill: var(--color-brand);
}

.logo-graduations {
  stroke: var(--color-on-brand);
  stroke-linecap: round;
  stroke-width: 1.5;
}

.figure {
  font-family: 'IBM Plex Mono', 'IBM Plex Sans Arabic', monospace;
  font-weight: 600;
}

.secondary {
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
}

.no-wrap {
  white-space: nowrap;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.access-denied {
  display: grid;
  min-height: 100vh;
  padding: 32px;
  background: linear-gradient(
    160deg,
    var(--color-brand-gradient-start),
    var(--color-brand-gradient-end)
  );
  color: var(--color-on-brand);
  gap: 16px;
  grid-template-columns: minmax(0, 30rem);
  place-content: center;
}

.access-denied .logo {
  width: 84px;
  height: 84px;
  padding: 14px;
  border-radius: var(--radius-hero);
}

.access-denied p {
  color: var(--color-on-brand-secondary);
  font-size: var(--font-size-subheading);
}
