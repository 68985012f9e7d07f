import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppServices, UserServicesContext } from '../../hooks/useServices';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: 1 },
      // A mutation fails at once while offline; it must not run unannounced after a reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isOffline = useIsOffline();
  const isForeground = useStore(
    useAppServices().platform.lifecycle,
    lifecycle => lifecycle.isForeground,
  );
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/** Remounts its children for each member, so that no cached query or screen state passes to the next. */
export function UserProvider({ children }: PropsWithChildren): ReactElement {
  const user = useStore(useAppServices().user);
  return (
    <UserServicesContext value={user}>
      <QueryProvider key={user?.context.userDirectory}>
        {children}
      </QueryProvider>
    </UserServicesContext>
  );
}
