import type { PageColors, PageContent } from '../api';

function variables(colors: PageColors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export function styleSheet({ light, dark }: PageContent['colors']): string {
  return `
:root { color-scheme: light dark; ${variables(light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(dark)} } }
body { margin: 0; background: var(--background); color: var(--text); font: 1.125rem/1.4 system-ui, sans-serif; }
main { max-width: 37.5rem; margin: 0 auto; padding: 2rem 1rem; overflow-wrap: anywhere; }
h1, h2, strong, button, #drop { font-weight: 600; }
h1 { margin: 0; font-size: 2rem; }
h2 { margin: 1.5rem 0 0.5rem; font-size: 1.25rem; }
p { margin: 0.5rem 0; color: var(--secondaryText); }
#area { margin-top: 1.5rem; padding: 2rem 1rem; border: 2px dashed var(--outline); border-radius: 1rem;
  background: var(--surface); text-align: center; }
#area.over { border: 2px solid var(--accent); background: var(--tint); }
#drop { color: var(--text); }
#formats { font-size: 1rem; }
button { min-height: 3.25rem; margin: 0.5rem 0; padding: 0.5rem 2rem; border: 1px solid var(--accent);
  border-radius: 0.75rem; background: var(--accent); color: var(--onAccent); font-family: inherit; font-size: inherit;
  cursor: pointer; }
button:active { opacity: 0.8; }
:focus-visible { outline: 3px solid var(--text); outline-offset: 3px; }
#status { margin: 1rem 0 0; color: var(--text); }
#status:not(:empty) { padding: 0.5rem 1rem; border-radius: 0.75rem; background: var(--tint); }
ul { margin: 0; padding: 0; list-style: none; }
li { margin-bottom: 0.5rem; padding: 1rem; border-radius: 0.75rem; background: var(--surface); }
li p { margin: 0; font-size: 1rem; }
li.done p { color: var(--success); }
li.failed p { color: var(--error); }
progress { display: none; width: 100%; margin-top: 0.5rem; accent-color: var(--accent); }
li.sending progress, li.reconnecting progress { display: block; }
`;
}
