import { html } from 'hono/html';

import type { ChainFamily } from '@core/networks';

import type { ExportedKey } from '../key-export';
import { type Markup, page } from './layout';

const WALLET_NAMES: Record<ChainFamily, string> = { solana: 'Solana', evm: 'Ethereum, Base and BNB Chain' };

const WARNING = html`<p class="warning">
  Anyone who sees these keys can take everything in your wallets. No support team will ever ask for them.
</p>`;

export function exportStartView(): Markup {
  return page(
    'Export your private keys',
    html`${WARNING}
      <p>The keys are shown once. Make sure that nobody can see or record your screen.</p>
      <form method="post" action="/export">
        <input type="hidden" name="secret" />
        <button data-testid="export-reveal">Reveal my keys</button>
      </form>`,
  );
}

function keySection({ family, address, privateKey }: ExportedKey): Markup {
  return html`<section>
    <h2>${WALLET_NAMES[family]}</h2>
    <dl>
      <dt>Address</dt>
      <dd><code>${address}</code></dd>
      <dt>Private key</dt>
      <dd><code id="key-${family}" data-testid="key-${family}">${privateKey}</code></dd>
    </dl>
    <button class="quiet" data-copy="key-${family}">Copy private key</button>
  </section>`;
}

export function exportedKeysView(keys: readonly ExportedKey[]): Markup {
  return page(
    'Your private keys',
    html`${WARNING} ${keys.map(keySection)}
      <p>Import a key into any wallet for its network, then close this page. It cannot be opened again.</p>`,
  );
}
