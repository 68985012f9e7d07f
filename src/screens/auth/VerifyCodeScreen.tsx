import { SIGN_IN_CODE_LENGTH } from '@kerbline/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { CodeInput } from '../../components/auth/CodeInput';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import {
  Button,
  Screen,
  StateMessage,
  Typography,
} from '../../components/common';
import {
  isNoOrganisationError,
  useSignInErrorMessage,
  useVerifyCode,
} from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../types/navigation';

export function VerifyCodeScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const verifyCode = useVerifyCode(email);
  const verifyError = useSignInErrorMessage(verifyCode.error);
  const changeEmailAction = {
    label: t('useAnotherEmail'),
    onPress: navigation.goBack,
  };

  function submitCode(): void {
    if (code.length < SIGN_IN_CODE_LENGTH) {
      setIsIncomplete(true);
    } else {
      verifyCode.mutate(code);
    }
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setIsIncomplete(false);
    verifyCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode.mutate(nextCode);
    }
  }

  if (isNoOrganisationError(verifyCode.error)) {
    return (
      <Screen footer={<Button {...changeEmailAction} />}>
        <StateMessage
          icon="building-circle-exclamation"
          tone="warning"
          title={t('noOrganisation.title')}
          message={t('noOrganisation.message', { email })}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <AuthHeading title={t('checkEmail')}>
        {t('codeSentTo')}
        {'\n'}
        <Typography variant="label">{email}</Typography>
      </AuthHeading>
      <CodeInput
        code={code}
        error={isIncomplete ? t('errors.incompleteCode') : verifyError}
        onChange={changeCode}
      />
      <Button
        label={t('signIn')}
        isLoading={verifyCode.isPending}
        onPress={submitCode}
      />
      <View>
        <ResendCodeButton email={email} onSent={() => changeCode('')} />
        <Button variant="text" size="small" {...changeEmailAction} />
      </View>
    </Screen>
  );
}
