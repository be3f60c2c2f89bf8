import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Files here have a hash of their content in their names. */
const HASHED = /^\/(_expo\/static|assets)\//;
/** Paths that the app never routes, so a miss is a 404 and not the app's page. */
const NOT_A_SCREEN = /^\/(_expo|assets|\.well-known|sandbox)(\/|$)|^\/[^/]+\.\w+$/;

/** The page holds the session and the device's approval key, so it runs no script but its own. */
const POLICY = "script-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'";

/** Serves the web export, compressed at build time, with the app's page for every screen's address. */
export function webApp(root: string): Hono {
  const app = new Hono();
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  app.get('*', async (c, next) => {
    await next();
    const lasting = c.res.ok && HASHED.test(c.req.path);
    c.res.headers.set('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    c.res.headers.set('Content-Security-Policy', POLICY);
  });
  app.get('*', serveStatic({ root, precompressed: true }));
  app.get('*', (c, next) => (NOT_A_SCREEN.test(c.req.path) ? next() : page(c, next)));
  return app;
}
