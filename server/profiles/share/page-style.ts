export const PAGE_STYLE = `
@font-face { font-family: Poppins; src: url(/p/fonts/regular); font-display: swap }
@font-face { font-family: Poppins; src: url(/p/fonts/semibold); font-weight: 600; font-display: swap }
* { box-sizing: border-box; margin: 0 }
html { background: #0C0916; color-scheme: dark }
body { max-width: 520px; margin: auto; padding: 0 clamp(12px, 6vw, 24px) 32px; color: #FFF;
  font: 0.9375rem/1.53 Poppins, system-ui, sans-serif; overflow-wrap: anywhere }
a { color: #C4B5FD; text-decoration: none }
a:focus-visible { outline: 2px solid #C4B5FD; outline-offset: 2px }
b, h1, h2, .button, .brand { font-weight: 600 }
.brand { display: flex; align-items: center; min-height: 56px; color: #FFF }
.banner { height: 132px; border-radius: 24px 24px 32px 32px;
  background: linear-gradient(transparent 55%, rgba(139, 92, 246, 0.55)), linear-gradient(#3E2C86, #191138) }
.person { display: grid; gap: 16px; text-align: center }
.avatar { display: block; width: 122px; height: 122px; margin: -61px auto 8px; border: 5px solid #0C0916;
  border-radius: 50%; background: #171820 }
h1 { font-size: 1.5rem; line-height: 1.4; overflow: hidden }
h2 { margin-top: 24px; padding-bottom: 8px; border-bottom: 1px solid #292A35; color: #C4B5FD; font-size: 0.875rem }
.prose { overflow: hidden; white-space: pre-line }
.soft { color: #BDB8CC }
small { color: #8B8798; font-size: 0.75rem }
.figures { display: flex; padding: 10px 0; border-block: 1px solid #292A35 }
.figures p { display: grid; flex: 1 }
.figures p + p { border-left: 1px solid #292A35 }
.figures b { font-size: 1.125rem }
.button { display: grid; place-items: center; min-height: 56px; padding: 8px 16px; border: 1px solid #4C1D95;
  border-radius: 16px; background: linear-gradient(#7C3AED, #6324CF); color: #FFF }
.button:active, .token:active { transform: scale(0.98) }
.link { display: grid; place-items: center; min-height: 44px; font-size: 0.875rem }
article { display: grid; gap: 8px; padding: 16px 0; border-bottom: 1px solid #292A35 }
.line { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 12px }
.tag { padding: 2px 10px; border-radius: 999px; background: #211A3A; color: #C4B5FD; font-size: 0.75rem }
.bullish { background: rgba(74, 222, 128, 0.12); color: #4ADE80 }
.bearish { background: rgba(239, 98, 98, 0.12); color: #EF6262 }
.token { display: flex; align-items: center; gap: 12px; padding: 10px 14px; border-radius: 16px;
  background: #15121D; color: #FFF; font-size: 0.875rem }
.token img { border-radius: 50% }
.token span { display: grid }
.token span:last-child { margin-left: auto; text-align: right }
.gain { color: #4ADE80 }
.loss { color: #EF6262 }
.absent { display: grid; gap: 16px; padding: 22vh 0; text-align: center }
.none, footer { padding-top: 24px; text-align: center }
`;
