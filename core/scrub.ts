/** Longer text is cut first, which also bounds the time that the patterns take. */
const MAX_TEXT_LENGTH = 2_000;

/** Node and database URLs carry keys in their paths and passwords, so only the host is kept. */
const URL_PARTS = /\b([a-z][a-z\d+.-]{1,15}):\/\/(?:[^\s/]*@)?([^\s/?#]*)[^\s"')]*/gi;

const PRIVATE: readonly (readonly [RegExp, string])[] = [
  [/\bBearer\s+\S+/gi, 'Bearer [token]'],
  [/[^\s@<>"'(),;:]+@[^\s@<>"'(),;:]+/g, '[e-mail]'],
  [/\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b/gi, '[id]'],
  [/\b0x[\da-f]{16,}/gi, '[hex]'],
  // Solana addresses, signatures, keys and session tokens.
  [/[\w+/-]{32,}={0,2}/g, '[opaque]'],
  [/\b\d{4}-\d\d-\d\d\b/g, '[date]'],
  [/\b\d{3} ?\d{3}\b/g, '[code]'],
];

/** Removes e-mail and wallet addresses, keys, tokens, codes, dates and ids from text bound for a log or report. */
export function scrubText(text: string): string {
  const hostsOnly = text.slice(0, MAX_TEXT_LENGTH).replace(URL_PARTS, '$1://$2');
  return PRIVATE.reduce((rest, [pattern, label]) => rest.replace(pattern, label), hostsOnly);
}

/** The parts of a Sentry event that can hold users' data. */
interface CrashReport {
  message?: string | undefined;
  transaction?: string | undefined;
  exception?: { values?: { value?: string | undefined }[] | undefined } | undefined;
  user?: unknown;
  request?: unknown;
  extra?: unknown;
  breadcrumbs?: unknown;
  logentry?: unknown;
}

/** For Sentry's `beforeSend`: keeps what failed and where in the code, and nothing about who or with what. */
export function scrubReport<Report extends CrashReport>(report: Report): Report {
  for (const part of ['user', 'request', 'extra', 'breadcrumbs', 'logentry'] as const) delete report[part];
  if (report.message) report.message = scrubText(report.message);
  if (report.transaction) report.transaction = scrubText(report.transaction);
  for (const exception of report.exception?.values ?? []) {
    if (exception.value) exception.value = scrubText(exception.value);
  }
  return report;
}
