import { html } from 'hono/html';

import { NETWORKS, type NetworkId } from '@core/networks';
import { usdcIdOf } from '@core/token-id';

import type { Mail } from '../mailbox';
import { SANDBOX_STAFF, type Services } from '../services';
import { idOf } from './actions';
import { layout, type Markup } from './layout';

const MAILS_SHOWN = 5;

/** What the link or the form just sent, which fills the fields again. */
export type Fields = Readonly<Record<string, string | undefined>>;

export interface Notice {
  readonly ok: boolean;
  readonly message: string;
  readonly link?: string;
}

function tokenSelect({ chains }: Services, selected: string, withUsdc: boolean): Markup {
  const groups = Object.values(chains).map(({ networkId, tokens }) => {
    const { name } = NETWORKS[networkId];
    const options = tokens
      .filter((token) => !token.isTokenizedStock && (withUsdc || idOf(token) !== usdcIdOf(networkId)))
      .map(
        (token) =>
          html`<option value="${idOf(token)}" ${idOf(token) === selected && 'selected'}>
            ${token.symbol} on ${name}
          </option>`,
      );
    return html`<optgroup label="${name}">${options}</optgroup>`;
  });
  return html`<label
    >Token
    <select name="tokenId">
      ${groups}
    </select></label
  >`;
}

function mailCard({ to, subject, text }: Mail): Markup {
  const code = /\b\d{6}\b/.exec(text)?.[0];
  return html`<article>
    <h3>${subject}</h3>
    <p>To ${to}</p>
    ${code && html`<strong class="code">${code}</strong>`}
    <p>${text.trim()}</p>
  </article>`;
}

function mailSection({ mailbox }: Services, { to }: Fields): Markup {
  const mails = mailbox.read(to).slice(0, MAILS_SHOWN);
  return html`<section>
    <h2>Mailbox</h2>
    <p>Every e-mail lands here, newest first. The moderator's address is ${SANDBOX_STAFF}.</p>
    ${mails.length > 0 ? mails.map(mailCard) : html`<article><p>No mail yet. Ask the app for a code.</p></article>`}
    <form action="/sandbox">
      <label>Only mail to <input name="to" type="email" value="${to}" /></label>
      <button class="quiet">Check for mail</button>
    </form>
  </section>`;
}

function faucetSection(services: Services, { address, tokenId = usdcIdOf('base'), amount }: Fields): Markup {
  const isNative = tokenId.endsWith(':native');
  return html`<section>
    <h2>Test funds</h2>
    <p>An outside wallet sends them in a real transfer.</p>
    <form method="post" action="/sandbox/forms/fund">
      <label
        >Wallet address
        <input name="address" required autocapitalize="off" spellcheck="false" value="${address}"
      /></label>
      ${tokenSelect(services, tokenId, true)}
      <label
        >Amount
        <input name="amount" required inputmode="decimal" value="${amount ?? (isNative ? '1' : '1000')}"
      /></label>
      <label class="tick"
        ><input type="checkbox" name="gas" ${!isNative && 'checked'} /> Add ETH, BNB or SOL for network
        costs</label
      >
      <button>Send test funds</button>
    </form>
  </section>`;
}

function priceSection(services: Services, { tokenId = 'base:native', percent = '5' }: Fields): Markup {
  return html`<section>
    <h2>Move a price</h2>
    <p>Real swaps move the token's pools. Raise it between a quote and the slide to see a trade revert.</p>
    <form method="post" action="/sandbox/forms/price">
      ${tokenSelect(services, tokenId, false)}
      <label
        >Change in percent, negative for a fall <input name="percent" required value="${percent}"
      /></label>
      <button class="quiet">Move the price</button>
    </form>
  </section>`;
}

/** The part that the visitor came for goes first. */
export function controlsPage(services: Services, fields: Fields, notice?: Notice): Markup {
  const mail = mailSection(services, fields);
  const faucet = faucetSection(services, fields);
  const price = priceSection(services, fields);
  const sections = fields.address
    ? [faucet, price, mail]
    : fields.tokenId
      ? [price, faucet, mail]
      : [mail, faucet, price];
  const outcome =
    notice &&
    html`<p class="notice" role="${notice.ok ? 'status' : 'alert'}">
      ${notice.message} ${notice.link && html`<a href="${notice.link}">See the transaction</a>`}
    </p>`;
  return layout('Sandbox', html`${outcome}${sections}`);
}

export function transactionPage(
  networkId: NetworkId,
  rows: readonly (readonly [string, string])[] | null,
): Markup {
  const details = rows
    ? html`<dl>
        ${rows.map(
          ([label, value]) =>
            html`<dt>${label}</dt>
              <dd>${value}</dd>`,
        )}
      </dl>`
    : html`<p>This chain has no such transaction. If it was just sent, load the page again.</p>`;
  return layout(`Transaction on ${NETWORKS[networkId].name}`, html`<section>${details}</section>`);
}
