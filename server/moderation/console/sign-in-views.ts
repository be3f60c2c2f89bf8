import { html } from 'hono/html';

import { consolePage, type Markup } from './layout';

export function signInView(): Markup {
  return consolePage(
    'Staff sign-in',
    html`<form method="post" action="/staff/code">
      <label for="email">E-mail address</label>
      <input id="email" name="email" type="email" autocomplete="email" required autofocus />
      <button class="main">Send code</button>
    </form>`,
  );
}

export function codeView(email: string, hasFailed = false): Markup {
  return consolePage(
    'Staff sign-in',
    html`<p>If ${email} is on the staff list, a code is on its way to it.</p>
      ${hasFailed && html`<p class="alert" role="alert">That code is wrong or has expired.</p>`}
      <form method="post" action="/staff/session">
        <input type="hidden" name="email" value="${email}" />
        <label for="code">Code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
        <button class="main">Sign in</button>
      </form>
      <p><a href="/staff/sign-in">Start again</a></p>`,
  );
}

export function refusalView(message: string): Markup {
  return consolePage(
    'That did not work',
    html`<p role="alert">${message}</p>
      <p><a href="/staff">Back to the console</a></p>`,
  );
}
