import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastLayer } from '@/components';
import { queryClient } from '@/integrations/query-client';
import { endSession, startSession } from '@/integrations/session';

configure({ asyncUtilTimeout: 15_000 });

/** A refusal in the API's shape, for a handler to return. */
export const refusal = (status: number, code: string, message: string) =>
  new Response(JSON.stringify({ error: { code, message } }), { status });

/**
 * Stands in for the server. A key is `METHOD /path`, where `*` matches one segment, and its value is the
 * answer or a function of the request's body and path. Returns the requests as they are made.
 */
export function serve(answers: Record<string, unknown>) {
  const requests: { route: string; body: any }[] = [];
  globalThis.fetch = jest.fn(async (url: string, init: RequestInit = {}) => {
    const path = decodeURIComponent(url.replace('https://server.test/api', '').replace(/\?.*/, ''));
    const route = `${init.method ?? 'GET'} ${path}`;
    const body = typeof init.body === 'string' ? JSON.parse(init.body) : init.body;
    requests.push({ route, body });
    const key = Object.keys(answers).find((each) =>
      new RegExp(`^${each.replace(/\*/g, '[^/]+')}$`).test(route),
    );
    const given = key === undefined ? refusal(404, 'not_found', `Nothing answers ${route}.`) : answers[key];
    const answer = typeof given === 'function' ? await given(body, path) : given;
    return answer instanceof Response ? answer : new Response(JSON.stringify(answer ?? null));
  }) as typeof fetch;
  return requests;
}

export function showScreen(screen: ReactElement, { params = {}, signedIn = true } = {}) {
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  if (signedIn) startSession('a-session-token');
  else endSession();
  return render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>{screen}</BottomSheetModalProvider>
        <ToastLayer />
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}
