import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { html } from 'hono/html';

import type { Paged } from '@core/api/common';

import type { Evidence, ReportRow, StaffAction, StaffActionRow } from '../../db/schema/moderation';
import { availableActions } from '../decisions';
import { CONSOLE_PAGE_SIZE, type Queue, type RecordEntry, type ReportFile } from '../queue';
import { consolePage, formTokenField, type Desk, type Markup } from './layout';

const ACTIONS: Record<StaffAction, { button: string; past: string }> = {
  dismiss: { button: 'Dismiss', past: 'dismissed the report' },
  hide: { button: 'Hide content', past: 'hid the content' },
  suspend: { button: 'Suspend account', past: 'suspended the account' },
  reinstate: { button: 'Lift suspension', past: 'lifted the suspension' },
};

const NOUNS = { post: 'Post by', message: 'Message from', user: 'Account' } as const;

const utc = (time: Date | string): string =>
  `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

const titleOf = ({ targetType, evidence, reason }: ReportRow): string =>
  `${NOUNS[targetType]} @${evidence.handle}: ${reason}`;

function deadline({ status, dueAt }: ReportRow, now: Date): Markup {
  if (status !== 'open')
    return html`<span class="muted">${status === 'actioned' ? 'Actioned' : 'Dismissed'}</span>`;
  const distance = formatDistanceStrict(dueAt, now, {
    unit: Math.abs(+dueAt - +now) < 3_600_000 ? 'minute' : 'hour',
  });
  const [tone, words] = dueAt <= now ? ['late', `Overdue by ${distance}`] : ['muted', `Due in ${distance}`];
  return html`<time class="${tone}" datetime="${dueAt.toISOString()}">${words} (${utc(dueAt)})</time>`;
}

function copyOf({ place, displayName, text, tokenId, picture, writtenAt }: Evidence): Markup {
  return html`<blockquote>
    <p class="muted">
      <bdi>${place}</bdi
      >${displayName && html` · <bdi>${displayName}</bdi>`}${writtenAt && ` · ${utc(writtenAt)}`}
    </p>
    ${picture && html`<img src="${picture}" alt="Profile picture" width="96" height="96" />`}
    ${text && html`<p class="words" tabindex="0">${text}</p>`}
    ${tokenId && html`<p class="muted">Token ${tokenId}</p>`}
  </blockquote>`;
}

function reportCard({ report, accountStatus, reporterHandle, actions }: ReportFile, desk: Desk): Markup {
  const available = availableActions(
    report,
    accountStatus,
    actions.map((row) => row.action),
  );
  return html`<article id="${report.id}">
    <div class="row spread">
      <h2><a href="/staff/reports/${report.id}">${titleOf(report)}</a></h2>
      ${deadline(report, desk.now)}
    </div>
    ${copyOf(report.evidence)}
    <p class="muted">
      Reported by ${reporterHandle ? `@${reporterHandle}` : 'an account since deleted'} on
      ${utc(report.createdAt)}. The reported account is ${accountStatus}.
    </p>
    ${report.note && html`<p class="words" tabindex="0">${`Note: ${report.note}`}</p>`}
    <form class="row" method="post" action="/staff/reports/${report.id}">
      ${formTokenField(desk)}
      ${available.map((action) => html`<button name="decision" value="${action}">${ACTIONS[action].button}</button>`)}
    </form>
  </article>`;
}

const deed = ({ staffEmail, action, createdAt }: StaffActionRow): string =>
  `${utc(createdAt)}: ${staffEmail} ${ACTIONS[action].past}`;

export function queueView({ files, total, page }: Queue, desk: Desk): Markup {
  const count = total === 1 ? '1 open report' : `${total} open reports`;
  return consolePage(
    'Queue',
    html`<p class="muted">
        ${total === 0 ? 'No reports are waiting.' : `${count}, earliest deadline first.`}
      </p>
      ${files.map((file) => reportCard(file, desk))}
      <nav aria-label="Pages">
        ${page > 1 && html`<a href="/staff?page=${page - 1}">Earlier deadlines</a>`}
        ${page * CONSOLE_PAGE_SIZE < total && html`<a href="/staff?page=${page + 1}">Later deadlines</a>`}
      </nav>`,
    desk,
  );
}

export function reportView(file: ReportFile, desk: Desk): Markup {
  return consolePage(
    'Report',
    html`${reportCard(file, desk)}
      <ul>
        ${file.actions.map((action) => html`<li>${deed(action)}</li>`)}
      </ul>
      <p><a href="/staff">Back to the queue</a></p>`,
    desk,
  );
}

export function recordView({ items, next }: Paged<RecordEntry>, desk: Desk): Markup {
  return consolePage(
    'Record',
    html`<p class="muted">
        ${items.length === 0 ? 'Nothing has been decided yet.' : 'Who did what, newest first.'}
      </p>
      ${items.map(
        ({ action, report }) =>
          html`<article>
            <p>${deed(action)}</p>
            <a href="/staff/reports/${report.id}">${titleOf(report)}</a>
          </article>`,
      )}
      ${next && html`<p><a href="/staff/record?cursor=${next}">Older</a></p>`}`,
    desk,
  );
}
