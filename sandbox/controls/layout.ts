import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const STYLE = `
  :root { color-scheme: dark; font: 15px/1.5 system-ui, sans-serif; }
  * { box-sizing: border-box; }
  body { max-width: 560px; margin: 0 auto; padding: 16px 20px 56px; background: #07060B; color: #fff; overflow-wrap: anywhere; }
  h1 { font-size: 26px; margin: 8px 0 0; }
  h2 { font-size: 18px; margin: 0 0 4px; }
  h3 { font-size: 15px; margin: 0; }
  p, dt { color: #BDB8CC; margin: 4px 0; }
  a { color: #C4B5FD; }
  nav { display: flex; flex-wrap: wrap; gap: 0 20px; }
  nav a { min-width: 44px; padding: 12px 0; }
  section { margin-top: 20px; padding-top: 20px; border-top: 1px solid #292A35; }
  label { display: block; margin-top: 12px; font-weight: 600; font-size: 14px; }
  input, select, button { width: 100%; min-height: 48px; margin-top: 4px; padding: 0 14px; font: inherit; font-size: 16px; font-weight: 400; color: inherit; background: #101116; border: 1px solid #3A3B48; border-radius: 14px; }
  .tick { display: flex; align-items: center; gap: 10px; font-weight: 400; }
  .tick input { flex: none; width: 22px; margin: 0; accent-color: #7C3AED; }
  button { margin-top: 16px; font-weight: 600; background: #7C3AED; border: 0; cursor: pointer; }
  button.quiet { background: #171820; border: 1px solid #3A3B48; }
  button:active { opacity: 0.8; }
  article, .notice { margin-top: 12px; padding: 12px 14px; background: #101116; border: 1px solid #292A35; border-radius: 14px; }
  article p { white-space: pre-wrap; }
  .code { display: block; font: 700 30px/1.4 ui-monospace, monospace; letter-spacing: 4px; color: #C4B5FD; user-select: all; }
  .notice { color: #fff; border-color: #4ADE80; }
  .notice[role=alert] { border-color: #EF6262; }
  dt { margin-top: 14px; font-size: 13px; }
  dd { margin: 0; font-family: ui-monospace, monospace; font-size: 14px; }
`;

export function layout(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p>These chains run on this computer, and all their money is play money.</p>
          <nav>
            <a href="/">App</a>
            <a href="/sandbox">Controls</a>
            <a href="/staff">Moderator console</a>
          </nav>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}
