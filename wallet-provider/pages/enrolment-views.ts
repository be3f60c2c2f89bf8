import { html } from 'hono/html';

import { deviceLabel } from '@core/stamp';

import type { EnrolmentLink } from '../enrolment';
import { type Markup, page } from './layout';

function linkFields({ ticket, device }: EnrolmentLink): Markup {
  return html`<input type="hidden" name="ticket" value="${ticket}" />
    <input type="hidden" name="device" value="${device}" />`;
}

export function enrolmentStartView(): Markup {
  return page(
    'Enrol this device',
    html`<p>
        Your wallet signs only for devices that you have enrolled. To add this one, confirm a code that we
        send to your e-mail address.
      </p>
      <form method="post" action="/enrol/code">
        ${linkFields({ ticket: '', device: '' })}
        <button data-testid="enrol-send">E-mail me a code</button>
      </form>`,
  );
}

export function enrolmentCodeView(link: EnrolmentLink, problem?: string): Markup {
  return page(
    'Enter the code',
    html`<p>
        We sent a 6-digit code for the device <code>${deviceLabel(link.device)}</code>. Go on only if the app
        on your own device shows the same name.
      </p>
      ${problem && html`<p role="alert">${problem}</p>`}
      <form method="post" action="/enrol/confirm">
        ${linkFields(link)}
        <label for="code">Code from the wallet provider</label>
        <input
          id="code"
          name="code"
          data-testid="enrol-code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          autofocus
        />
        <button data-testid="enrol-confirm">Enrol this device</button>
        <button class="quiet" formaction="/enrol/code" formnovalidate>Send a new code</button>
      </form>`,
  );
}

export function enrolledView(): Markup {
  return page(
    'Device enrolled',
    html`<p>This device can now approve trades and withdrawals. Close this page and go back to the app.</p>`,
  );
}
