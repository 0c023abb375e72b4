import type { SignInChallenge } from '@medunitsa/domain/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { useSessionStore } from '../../store/sessionStore';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';
import { ResendControl } from './ResendControl';

/** Returns to the previous screen once the shopper has signed in. */
export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { backend } = useServices();
  const { status, account } = useSessionStore();
  const [phone, setPhone] = useState(account?.phone ?? '');
  const [challenge, setChallenge] = useState<SignInChallenge | null>(null);
  const codeRequest = useMutation({
    mutationFn: (requestedPhone: string) =>
      backend.requestSignInCode({ phone: requestedPhone, consent: true }),
    onSuccess(newChallenge, requestedPhone) {
      setPhone(requestedPhone);
      setChallenge(newChallenge);
    },
  });

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollContent>
        {status === 'expired' && <Notice icon="key-outline" text={t('sessionExpired')} />}
        {codeRequest.isError && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            text={getErrorMessage(codeRequest.error)}
          />
        )}
        {challenge ? (
          <CodeForm
            key={challenge.challengeId}
            phone={phone}
            challengeId={challenge.challengeId}
            onSignedIn={navigation.goBack}
            onChangePhone={() => setChallenge(null)}
          >
            <ResendControl
              delaySeconds={challenge.resendAfterSeconds}
              isBusy={codeRequest.isPending}
              onResend={() => codeRequest.mutate(phone)}
            />
          </CodeForm>
        ) : (
          <PhoneForm
            initialPhone={phone}
            isBusy={codeRequest.isPending}
            onSubmit={codeRequest.mutate}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
