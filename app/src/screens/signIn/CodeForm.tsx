import { SIGN_IN_CODE_LENGTH } from '@medunitsa/domain/contract/accounts';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { ErrorText } from '../../components/forms/ErrorText';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useServices } from '../../services/servicesContext';
import { startSession } from '../../store/sessionStore';
import { CodeInput } from './CodeInput';

interface Props {
  phone: string;
  challengeId: string;
  onSignedIn: () => void;
  onChangePhone: () => void;
  /** The control that requests another code. */
  children: ReactNode;
}

export function CodeForm({
  phone,
  challengeId,
  onSignedIn,
  onChangePhone,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { backend, tokenStore } = useServices();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    async mutationFn(enteredCode: string) {
      const { token, accountId } = await backend.createSession({ challengeId, code: enteredCode });
      await startSession(tokenStore, token, { id: accountId, phone, name: null });
    },
    onError(error) {
      // After a connection error the code is still valid, so it stays for a retry.
      if (error instanceof ProblemError) setCode('');
    },
  });

  function submitCode(enteredCode: string): void {
    signIn.mutate(enteredCode, { onSuccess: () => onSignedIn() });
  }

  function changeCode(enteredCode: string): void {
    if (signIn.isPending || enteredCode === code) return;
    setCode(enteredCode);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) submitCode(enteredCode);
  }

  return (
    <>
      <Text role="heading" variant="title">
        {t('code.heading')}
      </Text>
      <Text color="textSecondary">
        {t('code.explanation', { phone: formatPhone({ number: phone, extension: null }) })}
      </Text>
      <CodeInput label={t('code.label')} code={code} onChange={changeCode} />
      {signIn.isError && <ErrorText message={getErrorMessage(signIn.error)} />}
      <Button
        label={t('code.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      {children}
      <Button variant="plain" label={t('code.changePhone')} onPress={onChangePhone} />
    </>
  );
}
