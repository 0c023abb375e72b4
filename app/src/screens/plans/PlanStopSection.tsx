import { buildCartLine, type CartLine } from '@medunitsa/domain/cart/cart';
import { listReplacedManufacturers } from '@medunitsa/domain/cart/cartPlans';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { isPriceStale } from '@medunitsa/domain/offers/staleness';
import type { PlanStop } from '@medunitsa/domain/planning/planPurchase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineSummary } from '../../components/cart/LineSummary';
import { PrescriptionReminder } from '../../components/cart/PrescriptionReminder';
import { Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { StalePriceTag } from '../../components/offers/StalePriceTag';
import { PharmacyContact } from '../../components/pharmacies/PharmacyContact';
import { useNow } from '../../hooks/useNow';
import { palette, radii, spacing } from '../../theme';

interface Props {
  stop: PlanStop;
  /** The cart's lines that the plan would replace. */
  replacedLines: CartLine[];
}

export function PlanStopSection({ stop, replacedLines }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const now = useNow();
  const lines = stop.lines.map(({ item, offer }) => buildCartLine({ ...item, offer }));
  const hasStalePrice = stop.lines.some(({ offer }) => isPriceStale(offer.updatedAt, now));
  return (
    <Column gap="sm">
      <PharmacyContact pharmacy={stop.pharmacy} callSubject={{ kind: 'items', lines }} />
      <Column gap="md" style={styles.lines}>
        {lines.map((line, index) => {
          const { medicineId, manufacturer } = line;
          const previous = listReplacedManufacturers(replacedLines, stop.lines[index]).join(', ');
          return (
            <LineSummary key={medicineId} line={line}>
              {previous !== '' && (
                <Tag tone="info" label={t('makerChange', { manufacturer, previous })} />
              )}
            </LineSummary>
          );
        })}
        <PrescriptionReminder lines={lines} />
        {hasStalePrice && <StalePriceTag />}
        {lines.length > 1 && (
          <Text weight="medium" color="brand" align="right">
            {t('subtotal', { amount: formatRoubles(stop.subtotal) })}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: { padding: spacing.md, borderRadius: radii.button, backgroundColor: palette.page },
});
