import { codeRequestSchema } from '@medunitsa/domain/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { Checkbox } from '../../components/controls/Checkbox';
import { TextField } from '../../components/controls/TextField';
import { ErrorText } from '../../components/forms/ErrorText';

interface Props {
  initialPhone: string;
  isBusy: boolean;
  /** Receives the number in E.164, once the consent box is ticked. */
  onSubmit: (phone: string) => void;
}

export function PhoneForm({ initialPhone, isBusy, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const [phone, setPhone] = useState(initialPhone);
  const [consent, setConsent] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = codeRequestSchema.safeParse({ phone, consent });
  const errors = wasSubmitted && result.error ? z.flattenError(result.error).fieldErrors : {};

  function submitForm(): void {
    setWasSubmitted(true);
    if (result.success) onSubmit(result.data.phone);
  }

  return (
    <>
      <Text role="heading" variant="title">
        {t('phone.heading')}
      </Text>
      <Text color="textSecondary">{t('phone.explanation')}</Text>
      <TextField
        autoFocus
        label={t('phone.label')}
        placeholder={t('phone.placeholder')}
        inputMode="tel"
        autoComplete="tel"
        value={phone}
        onChangeText={setPhone}
        errorMessage={errors.phone?.[0]}
      />
      <Checkbox label={t('phone.consent')} isChecked={consent} onChange={setConsent} />
      {errors.consent && <ErrorText message={errors.consent[0]} />}
      <Button label={t('phone.submit')} isBusy={isBusy} onPress={submitForm} />
      <Button
        variant="plain"
        label={t('phone.readConsent')}
        onPress={() => navigation.navigate('LegalText', { document: 'consent' })}
      />
    </>
  );
}
