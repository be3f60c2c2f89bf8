import { formatDistance } from 'date-fns/formatDistance';
import { html, raw } from 'hono/html';

import type { FeedItem, Post } from '@core/api/posts';
import type { Profile } from '@core/api/profiles';
import { formatPercent, formatPrice } from '@core/format';
import { NETWORKS } from '@core/networks';
import { describePosition, STANCE_LABELS, trendOf } from '@core/post-rules';

import { avatarSvg } from './avatar-svg';
import { PAGE_STYLE } from './page-style';
import { PREVIEW_SIZE } from './preview-image';
import { figuresOf, PRODUCT_NAME, summaryOf } from './wording';

/** Everything that goes into an `html` template is escaped, so users' text stays text. */
type Markup = ReturnType<typeof html>;

const APP_SCHEME = 'cryptosocialtrading';

function frame(title: string, head: Markup, body: Markup, isSandbox = false): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0C0916" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${head} ${raw(`<style>${PAGE_STYLE}</style>`)}
      </head>
      <body>
        <header class="line">
          <a class="brand" href="/">${PRODUCT_NAME}</a>${isSandbox && html`<span class="tag">Sandbox</span>`}
        </header>
        <main>${body}</main>
        <footer>
          <small
            >Not investment advice. Crypto is highly volatile and can lose all its value. For adults 18 and
            over.</small
          >
        </footer>
      </body>
    </html>`;
}

function tokenStrip({ token, priceThenUsd, changeSince }: Post): Markup | null {
  if (!token) return null;
  const aged =
    changeSince === null
      ? html`<small>Change unavailable</small>`
      : html`<b class="${trendOf(changeSince)}">${formatPercent(changeSince)}</b>`;
  return html`<a class="token" href="/token/${token.id}">
    ${token.logoUrl && html`<img src="${token.logoUrl}" alt="" width="28" height="28" />`}
    <span><b>${token.symbol}</b><small>${NETWORKS[token.networkId].name}</small></span>
    <span>${aged}${priceThenUsd && html`<small>since posted at ${formatPrice(priceThenUsd)}</small>`}</span>
  </a>`;
}

function take(post: Post, now: Date): Markup {
  const age = formatDistance(post.createdAt, now, { addSuffix: true });
  return html`<article>
    <p class="line">
      ${post.stance && html`<span class="tag ${post.stance}">${STANCE_LABELS[post.stance]}</span>`}
      <small><time datetime="${post.createdAt}">${age}</time></small>
    </p>
    <p class="prose" dir="auto">${post.text}</p>
    ${tokenStrip(post)} ${post.token && html`<small>${describePosition(post.position)}</small>`}
  </article>`;
}

function recentBuy({ token }: FeedItem): Markup | null {
  return (
    token &&
    html`<article>
      <p>Bought <b>${token.symbol}</b> <small>on ${NETWORKS[token.networkId].name}</small></p>
    </article>`
  );
}

export interface PublicProfile {
  readonly profile: Profile;
  readonly posts: readonly Post[];
  readonly buys: readonly FeedItem[];
  readonly now: Date;
  /** Its prices and trades are play money. */
  readonly isSandbox: boolean;
}

export function profilePage({ profile, posts, buys, now, isSandbox }: PublicProfile): Markup {
  const title = `${profile.displayName} (@${profile.handle})`;
  const summary = summaryOf(profile);
  const avatar = profile.avatarUrl ?? `data:image/svg+xml;base64,${btoa(avatarSvg(profile.id, 112))}`;
  const tags = {
    type: 'profile',
    site_name: PRODUCT_NAME,
    title,
    description: summary,
    url: profile.shareUrl,
    image: `${profile.shareUrl}/preview.png`,
    'image:width': PREVIEW_SIZE.width,
    'image:height': PREVIEW_SIZE.height,
    'image:alt': `The profile of @${profile.handle}`,
  };
  const head = html`<link rel="canonical" href="${profile.shareUrl}" />
    <meta name="description" content="${summary}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${Object.entries(tags).map(([name, content]) => html`<meta property="og:${name}" content="${content}" />`)}`;

  const body = html`<div class="banner"></div>
    <section class="person">
      <div>
        <img class="avatar" src="${avatar}" alt="" />
        <h1 dir="auto">${profile.displayName}</h1>
        <p class="soft">
          @${profile.handle} ${profile.isSample && html`<span class="tag">Sample account</span>`}
        </p>
      </div>
      ${profile.bio && html`<p class="prose" dir="auto">${profile.bio}</p>`}
      <div class="figures">
        ${figuresOf(profile).map(({ value, label }) => html`<p><b>${value}</b><small>${label}</small></p>`)}
      </div>
      <div>
        <a class="button" href="/u/${profile.id}">Follow @${profile.handle}</a>
        <a class="link" href="${APP_SCHEME}://u/${profile.id}">Have the app? Open it there</a>
      </div>
    </section>
    <h2>Latest takes</h2>
    ${posts.length > 0 ? posts.map((post) => take(post, now)) : html`<p class="none soft">No takes yet.</p>`}
    ${
      buys.length > 0 &&
      html`<h2>Recent buys</h2>
        ${buys.map(recentBuy)}`
    }`;
  return frame(`${title} · ${PRODUCT_NAME}`, head, body, isSandbox);
}

/** The same page for an unknown, deleted or suspended account. */
export function notAvailablePage(): Markup {
  const body = html`<section class="absent">
    <h1>This profile is not available</h1>
    <p class="soft">Check the link, or ask for a new one.</p>
    <a class="button" href="/">Open ${PRODUCT_NAME}</a>
  </section>`;
  return frame(`Profile not available · ${PRODUCT_NAME}`, html``, body);
}
