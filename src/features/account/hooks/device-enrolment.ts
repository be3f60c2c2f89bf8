import type { ProviderDevice } from '@core/api/provider-protocol';
import { enrolmentLink } from '@core/provider-links';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/integrations/api';
import { deviceKey } from '@/integrations/device-key';
import { openLink } from '@/integrations/open-link';

import { useWallets } from './me';

const WHILE_ENROLLING_MS = 2_000;
/** Recovers from an outage, and keeps the ticket fresh so that a tap opens the page without a wait. */
const UNTIL_ENROLLED_MS = 15_000;

export interface DeviceEnrolment {
  readonly status: 'checking' | 'enrolled' | 'needed' | 'unavailable';
  /** The origin of the provider's own pages, once known. */
  readonly pageOrigin: string | null;
  /** Opens the provider's enrolment page. The status follows by itself. */
  readonly enrol: () => void;
  readonly retry: () => void;
}

/** Whether the wallet provider accepts this device's stamps. */
export function useDeviceEnrolment(): DeviceEnrolment {
  const wallets = useWallets();
  const [hasOpenedPage, setOpenedPage] = useState(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ['device', wallets?.evm],
    queryFn: ({ signal }) => api.get<ProviderDevice>(`/me/devices/${deviceKey().publicKey}`, { signal }),
    enabled: wallets !== null,
    gcTime: Infinity,
    staleTime: ({ state }) => (state.data?.enrolled ? Infinity : 0),
    refetchInterval: ({ state }) =>
      !state.data?.enrolled && (hasOpenedPage ? WHILE_ENROLLING_MS : UNTIL_ENROLLED_MS),
  });

  function status(): DeviceEnrolment['status'] {
    if (data) return data.enrolled ? 'enrolled' : 'needed';
    return isError ? 'unavailable' : 'checking';
  }

  return {
    status: status(),
    pageOrigin: data?.pageOrigin ?? null,
    enrol() {
      if (!data?.enrolmentTicket) return;
      setOpenedPage(true);
      openLink(enrolmentLink(data.pageOrigin, data.enrolmentTicket, deviceKey().publicKey));
    },
    retry: () => void refetch(),
  };
}
