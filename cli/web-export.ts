import { fileURLToPath } from 'node:url';

/** The command runs from its bundle, and the web export is beside that. */
export const WEB_EXPORT: string = fileURLToPath(new URL('web', import.meta.url));
