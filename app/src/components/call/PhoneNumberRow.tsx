import type { Pharmacy, PharmacyPhone } from '@medunitsa/domain/contract/pharmacies';
import { buildTelUrl, formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { capitaliseText } from '../../i18n/textFormat';
import { useRecentCalls } from '../../store/callHistoryStore';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useTextColumnStyle } from '../layout/useTextColumnStyle';
import { CalledMark } from './CalledMark';
import type { CallSubject } from './callSubject';
import { usePharmacyCall } from './usePharmacyCall';

/** Keeps a number on one line of a phone 320 wide. */
const MAX_NUMBER_FONT_SCALE = 1.5;
const SPACE_BEFORE_EXTENSION = / (?=\d+$)/;

interface Props {
  pharmacy: Pharmacy;
  phone: PharmacyPhone;
  subject?: CallSubject;
  isMainAction?: boolean;
}

/** A selectable number with its label and a button that dials it. */
export function PhoneNumberRow({ pharmacy, phone, subject, isMainAction }: Props): ReactElement {
  const { t } = useTranslation('call');
  const detailsStyle = useTextColumnStyle(165);
  const { dialPhone } = usePharmacyCall(pharmacy, subject);
  const latestCall = useRecentCalls().find((call) => call.telUrl === buildTelUrl(phone));
  const { name, address, utcOffsetMinutes } = pharmacy;
  const number = formatPhone(phone);
  const description = phone.label ? capitaliseText(phone.label) : t(`phoneKinds.${phone.kind}`);
  return (
    <Row testID="phone-row" wraps>
      <Column style={detailsStyle}>
        <Text selectable variant="header" maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}>
          {number.replace(SPACE_BEFORE_EXTENSION, '\u00A0')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
        {phone.extension !== null && (
          <Text variant="caption" color="textSecondary">
            {t('extensionHint')}
          </Text>
        )}
        {latestCall && (
          <CalledMark calledAt={latestCall.calledAt} utcOffsetMinutes={utcOffsetMinutes} />
        )}
      </Column>
      <Button
        isCompact
        icon="call"
        variant={isMainAction ? 'primary' : 'tinted'}
        label={t('dial')}
        accessibilityLabel={t('dialLabel', { number, description, name, address })}
        onPress={() => void dialPhone(phone)}
      />
    </Row>
  );
}
