import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { buildTelUrl } from '@medunitsa/domain/phones/phoneFormats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallSubject } from '../../components/call/callSubject';
import { PhoneNumberRow } from '../../components/call/PhoneNumberRow';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';

interface Props {
  pharmacy: Pharmacy;
  subject: CallSubject | undefined;
}

export function PhonesCard({ pharmacy, subject }: Props): ReactElement {
  const { t } = useTranslation('pharmacy');
  return (
    <Card>
      <Text role="heading" variant="header">
        {t(pharmacy.phones.length > 1 ? 'phones' : 'phone')}
      </Text>
      {pharmacy.phones.map((phone) => (
        <PhoneNumberRow
          key={buildTelUrl(phone)}
          pharmacy={pharmacy}
          phone={phone}
          subject={subject}
        />
      ))}
    </Card>
  );
}
