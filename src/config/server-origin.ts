const configured: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;
if (!configured) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the server, and build again.');

export const SERVER_ORIGIN: string = configured.replace(/\/+$/, '');
