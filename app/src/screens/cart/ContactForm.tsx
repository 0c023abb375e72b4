import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/controls/TextField';
import type { OrderForm } from './useOrderForm';

export function ContactForm({ form }: { form: OrderForm }): ReactElement {
  const { t } = useTranslation('cart');
  return (
    <Card>
      <Text role="heading" variant="header">
        {t('form.title')}
      </Text>
      <TextField
        label={t('form.name')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.getFieldProps('customerName')}
      />
      <TextField
        label={t('form.phone')}
        placeholder={t('form.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
        {...form.getFieldProps('customerPhone')}
      />
      <TextField
        multiline
        label={t('form.comment')}
        placeholder={t('form.commentPlaceholder')}
        {...form.getFieldProps('comment')}
      />
    </Card>
  );
}
