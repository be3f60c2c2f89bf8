import { cleanup } from '@testing-library/react-native';

import { queryClient } from '@/integrations/query-client';

// A query's clean-up timer would otherwise keep Jest alive.
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  jest.clearAllMocks();
});
