import { createHash } from 'node:crypto';

import { html, raw } from 'hono/html';

import { describeOverdue } from '../overdue';
import type { Moderator } from './staff-sessions';

export type Markup = ReturnType<typeof html>;

const STYLE = `
:root { color-scheme: dark; font: 15px/1.5 system-ui, sans-serif; background: #07060b; color: #fff }
body { max-width: 760px; margin: 0 auto; padding: 16px 24px 56px }
header, nav, .row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 20px }
header { justify-content: space-between; padding-bottom: 12px; border-bottom: 1px solid #292a35 }
nav a { padding: 12px 0 }
a { color: #c4b5fd }
h1 { font-size: 26px } h2 { margin: 0; font-size: 17px }
article { padding: 20px 0; border-top: 1px solid #292a35; overflow-wrap: anywhere }
p { margin: 8px 0 } ul { padding-left: 20px }
blockquote { margin: 12px 0; padding: 12px 16px; border-radius: 10px; background: #171820 }
.words { max-height: 320px; overflow: auto; white-space: pre-wrap; unicode-bidi: plaintext }
.muted { color: #bdb8cc; font-size: 13px } .late { color: #ef6262; font-weight: 600 }
.alert { padding: 12px 16px; border: 1px solid #ef6262; border-radius: 10px; background: #231116 }
.spread { justify-content: space-between } form.row { gap: 8px; margin-top: 12px }
label { display: block; margin-top: 16px; font-weight: 600 }
input, button { box-sizing: border-box; min-height: 44px; padding: 0 16px; border: 1px solid #3a3b48;
  border-radius: 10px; background: #171820; color: inherit; font: inherit }
input { width: 320px; max-width: 100%; margin: 8px 8px 8px 0; font-size: 16px }
button { font-weight: 600; cursor: pointer } button:active { opacity: .7 }
.main, [value=hide] { border-color: #4c1d95; background: #7c3aed }
[value=suspend] { border-color: #7f1d1d; background: #a82020 }
`;

/** No script runs at all, so even markup that slipped past escaping could do nothing. */
export const CONSOLE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  'img-src data:',
  "form-action 'self'",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

/** What every signed-in page is drawn with. */
export interface Desk extends Moderator {
  readonly overdue: number;
  readonly now: Date;
}

export function formTokenField({ formToken }: Moderator): Markup {
  return html`<input type="hidden" name="formToken" value="${formToken}" />`;
}

function deskHeader(desk: Desk): Markup {
  return html`<header>
      <nav><a href="/staff">Queue</a><a href="/staff/record">Record</a></nav>
      <form method="post" action="/staff/sign-out">
        ${formTokenField(desk)}<span class="muted">${desk.email}</span> <button>Sign out</button>
      </form>
    </header>
    ${desk.overdue > 0 && html`<p class="alert" role="alert">${describeOverdue(desk.overdue)}.</p>`}`;
}

export function consolePage(title: string, content: Markup, desk?: Desk): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Moderator console</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        ${desk && deskHeader(desk)}
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
