import './mocks/native';
import './mocks/network';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { queryClient } from '@/services/api/cache';
import { resetDevice } from './mocks/device';
import { toast } from './mocks/toasts';

configure({ asyncUtilTimeout: Number(process.env.WAIT_MS ?? 45_000) });

// A timer for dropping unused answers would keep Jest running.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

// A real server answers when it likes, so updates outside `act` are expected.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act(')) logError(message, ...rest);
};

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  toast.dismiss();
  resetDevice();
});
