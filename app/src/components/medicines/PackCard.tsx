import type { PricedPack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionCard } from '../common/ActionCard';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';
import { FormIcon } from './FormIcon';
import { PackAvailability } from './PackAvailability';
import { formatPackDescription, formatUnitPrice } from './packText';
import { PrescriptionTag } from './PrescriptionTag';

interface Props {
  pack: PricedPack | ProductPack;
  onPress: () => void;
  /** Defaults to the trade name. */
  title?: string;
  /** Defaults to the form, strength and amount. An empty string hides the line. */
  description?: string;
  isHighlighted?: boolean;
  /** An `IconButton` for the right edge, outside the card's own button. */
  action?: ReactNode;
}

export function PackCard({
  pack,
  onPress,
  title = pack.tradeName,
  description = formatPackDescription(pack),
  isHighlighted,
  action,
}: Props): ReactElement {
  const { t } = useTranslation('medicine');
  const { lowestPrice } = pack;
  const unitPrice = lowestPrice === null ? null : formatUnitPrice(lowestPrice, pack);
  return (
    <ActionCard
      testID="pack-card"
      icon={<FormIcon form={pack.form} />}
      action={action}
      isHighlighted={isHighlighted}
      onPress={onPress}
    >
      <Row wraps align="baseline" justify="space-between" style={styles.line}>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        {lowestPrice !== null && (
          <Text variant="header" color="brand">
            {t('priceFrom', { price: formatRoubles(lowestPrice) })}
          </Text>
        )}
      </Row>
      {description !== '' && <Text color="textSecondary">{description}</Text>}
      <Row wraps justify="space-between" style={styles.line}>
        <PackAvailability pack={pack} />
        {unitPrice !== null && (
          <Text variant="caption" color="textSecondary">
            {unitPrice}
          </Text>
        )}
      </Row>
      <PrescriptionTag pack={pack} />
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  title: { maxWidth: '100%' },
});
