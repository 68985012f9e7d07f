import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { AuthHeading } from '../../components/auth/AuthHeading';
import {
  Banner,
  Button,
  Screen,
  TextField,
  Typography,
} from '../../components/common';
import { useAppServices } from '../../hooks/useServices';
import { useRequestCode, useSignInErrorMessage } from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../types/navigation';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { profile, isExpired } = useStore(useAppServices().session.store);
  const requestCode = useRequestCode();
  const requestError = useSignInErrorMessage(requestCode.error);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: profile?.email ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submitEmail = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('VerifyCode', { email }),
    }),
  );

  return (
    <Screen>
      <AuthHeading title={t('common:appName')}>{t('tagline')}</AuthHeading>
      {isExpired && (
        <Banner
          tone="warning"
          icon="user-lock"
          title={t('expired.title')}
          message={t('expired.message')}
        />
      )}
      <TextField
        ref={field.ref}
        label={t('email')}
        icon="envelope"
        placeholder={t('emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={field.value}
        error={fieldState.invalid ? t('errors.invalidEmail') : requestError}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        label={t('sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitEmail}
      />
      <Typography variant="caption" color="onSurfaceVariant" align="center">
        {t('noPassword')}
      </Typography>
    </Screen>
  );
}
