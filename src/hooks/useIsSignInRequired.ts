import { useContext } from 'react';
import { useStore } from 'zustand';
import { useIsRecording } from './useIsRecording';
import { useAppServices, UserServicesContext } from './useServices';

/** An expired sign-in returns to the sign-in screen only after the recording has ended. */
export function useIsSignInRequired(): boolean {
  const user = useContext(UserServicesContext);
  const isExpired = useStore(
    useAppServices().session.store,
    session => session.isExpired,
  );
  const isRecording = useIsRecording();
  return user === null || (isExpired && !isRecording);
}
