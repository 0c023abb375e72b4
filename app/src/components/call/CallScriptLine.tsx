import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { formatPackDescription } from '../medicines/packText';
import type { CallLine } from './callSubject';

export function CallScriptLine({ line }: { line: CallLine }): ReactElement {
  const { t } = useTranslation('call', { keyPrefix: 'script' });
  const { tradeName, manufacturer, qty } = line;
  const price = formatRoubles(line.price);
  return (
    <Column accessible>
      <Text variant="section" color="brand">
        {tradeName}
      </Text>
      <Text variant="cardTitle" weight="medium">
        {formatPackDescription(line)}
      </Text>
      {manufacturer !== '' && <Text>{t('manufacturer', { manufacturer })}</Text>}
      <Text>{qty > 1 ? t('quantityAndPrice', { qty, price }) : t('price', { price })}</Text>
    </Column>
  );
}
