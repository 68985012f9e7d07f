import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toBackendError } from '../backend/backendError';
import { resolveLanguage } from '../i18n/createI18n';
import { useIsOffline } from './useIsOffline';
import { useAppServices } from './useServices';
import { useSetting } from './useSetting';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { session, platform } = useAppServices();
  const language = resolveLanguage(
    useSetting('language'),
    platform.device.locales,
  );
  return useMutation({
    mutationFn: (email: string) => session.requestCode(email, language),
  });
}

export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const { session } = useAppServices();
  return useMutation({
    mutationFn: (code: string) => session.signIn(email, code),
  });
}

export function useSignInErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation('auth');
  const isOffline = useIsOffline();
  if (!error) {
    return undefined;
  }
  switch (toBackendError(error).reason) {
    case 'invalid_code':
      return t('errors.invalidCode');
    case 'rate_limited':
      return t('errors.rateLimited');
    default:
      return isOffline ? t('errors.offline') : t('errors.unavailable');
  }
}

export function isNoOrganisationError(error: Error | null): boolean {
  return error !== null && toBackendError(error).reason === 'no_organisation';
}
