import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';

interface Props {
  delaySeconds: number;
  isBusy: boolean;
  onResend: () => void;
}

export function ResendControl({ delaySeconds, isBusy, onResend }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const [remainingSeconds, setRemainingSeconds] = useState(delaySeconds);

  useEffect(() => {
    // Timers pause while the shopper reads the SMS in another app, so this counts to a deadline.
    const deadlineMs = Date.now() + delaySeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [delaySeconds]);

  if (remainingSeconds === 0)
    return <Button variant="tinted" label={t('code.resend')} isBusy={isBusy} onPress={onResend} />;
  return (
    <Text color="textSecondary" align="center">
      {t('code.resendIn', { seconds: remainingSeconds })}
    </Text>
  );
}
