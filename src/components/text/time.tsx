import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';

import { useOnline } from '@/integrations/connection';
import { serverNow } from '@/integrations/server-clock';

import { Text } from './Text';

const MINUTE_MS = 60_000;

/** The server's present, read again every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** "now", "5m", "3h", "2d", and after a week the date. */
export function ageOf(time: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(time)) / MINUTE_MS);
  if (minutes < 1) return 'now';
  if (minutes < 60) return `${minutes}m`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)}h`;
  if (minutes < 7 * 24 * 60) return `${Math.floor(minutes / (24 * 60))}d`;
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** The time of day, after the date unless it is today. */
export function momentOf(time: string | number): string {
  if (isSameDay(time, Date.now())) return format(time, 'HH:mm');
  return format(time, isSameYear(time, Date.now()) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}

export function TimeAgo({
  time,
  ...props
}: { readonly time: string } & ComponentProps<typeof Text>): ReactNode {
  const now = useNow(MINUTE_MS);
  return (
    <Text variant="caption" color="muted" {...props}>
      {ageOf(time, now)}
    </Text>
  );
}

interface LastUpdatedProps extends ComponentProps<typeof Text> {
  readonly query: { readonly dataUpdatedAt: number; readonly isError: boolean };
}

/** Says how old a query's data is, while the app is offline or the last refresh failed. */
export function LastUpdated({ query, ...props }: LastUpdatedProps): ReactNode {
  const isOnline = useOnline();
  if (!query.dataUpdatedAt || (isOnline && !query.isError)) return null;
  return (
    <Text variant="caption" color="secondary" testID="last-updated" {...props}>
      Last updated {momentOf(query.dataUpdatedAt)}
    </Text>
  );
}
