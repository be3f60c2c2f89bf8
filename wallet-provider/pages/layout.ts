import { createHash } from 'node:crypto';

import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

// Light and plain on purpose: a person should see at once that they have left the app.
const STYLE = `
* { box-sizing: border-box; }
body { margin: 0; background: #f3f5f7; color: #14202b; font: 1rem/1.5 system-ui, sans-serif; }
header { background: #10333f; color: #fff; padding: 1rem 1.5rem; font-weight: 600; }
header small { display: block; color: #b9d6df; font-weight: 400; }
main { max-width: 32.5rem; margin: 0 auto; padding: 1.5rem; }
h1 { font-size: 1.5rem; line-height: 1.25; margin: 0 0 .75rem; }
h2 { font-size: 1.1rem; margin: 0; }
section { background: #fff; border: 1px solid #d3dae0; border-radius: .75rem; padding: 1rem; margin: 1rem 0; }
label, dt { display: block; margin-top: .75rem; color: #4a5a68; font-size: .875rem; }
dd, dl { margin: 0; }
code { font: .95rem/1.4 ui-monospace, monospace; overflow-wrap: anywhere; }
input, button { width: 100%; min-height: 3rem; border-radius: .5rem; font: inherit; }
input { border: 1px solid #6b7b88; padding: 0 1rem; font-size: 1.25rem; letter-spacing: .2em; }
button { margin-top: 1rem; border: 0; background: #0b6478; color: #fff; font-weight: 600; cursor: pointer; }
button:active { opacity: .8; }
button.quiet { background: none; border: 1px solid #0b6478; color: #0b6478; }
.warning, [role=alert] { border-left: 4px solid #b3261e; background: #fdecea; padding: .75rem 1rem; }
`;

// Moves the link's fragment into the form and out of the browser's history, and works the copy buttons.
const SCRIPT = `
for (const [name, value] of new URLSearchParams(location.hash.slice(1))) {
  for (const input of document.getElementsByName(name)) if (input.type === 'hidden') input.value = value;
}
history.replaceState(null, '', location.pathname);
for (const button of document.querySelectorAll('[data-copy]')) {
  button.onclick = async () => {
    const source = document.getElementById(button.dataset.copy);
    getSelection().selectAllChildren(source);
    await navigator.clipboard.writeText(source.textContent);
    button.textContent = 'Copied';
  };
}
`;

const allow = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const PAGE_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: [allow(STYLE)],
  scriptSrc: [allow(SCRIPT)],
  imgSrc: ['data:'],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export function page(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Wallet provider</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header>Wallet provider <small>A stand-in. Whoever runs it holds the keys.</small></header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${raw(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`;
}
