// A browser sends no fragment to any server, and the device builds these links itself.

export function enrolmentLink(pageOrigin: string, ticket: string, publicKey: string): string {
  return `${pageOrigin}/enrol#ticket=${encodeURIComponent(ticket)}&device=${publicKey}`;
}

export function exportLink(pageOrigin: string, secret: string): string {
  return `${pageOrigin}/export#secret=${secret}`;
}
