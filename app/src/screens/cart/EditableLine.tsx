import { needsRepair, type CartLine } from '@medunitsa/domain/cart/cart';
import { getMaxQuantity } from '@medunitsa/domain/cart/cartEdits';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { sumLineTotals } from '@medunitsa/domain/money/kopecks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineDescription } from '../../components/cart/LineDescription';
import { formatQuantityAndPrice } from '../../components/cart/lineText';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { Stepper } from '../../components/controls/Stepper';
import { SwipeToDelete } from '../../components/controls/SwipeToDelete';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { setCartQuantity } from '../../store/cartStore';
import { palette } from '../../theme';
import { LineRepairs } from './LineRepairs';

interface Props {
  line: CartLine;
  pharmacyId: string;
}

export function EditableLine({ line, pharmacyId }: Props): ReactElement {
  const { t } = useTranslation('cart');
  const lineKey = { pharmacyId, medicineId: line.medicineId };

  function changeQuantity(qty: number): void {
    setCartQuantity(lineKey, qty, line.tradeName);
  }

  return (
    <Column gap="sm" testID="cart-line">
      <SwipeToDelete onDelete={() => changeQuantity(0)}>
        <Column gap="xs" style={styles.line}>
          <Column>
            <LineDescription line={line} />
          </Column>
          <Row wraps justify="flex-end">
            <Column style={styles.price}>
              <Text variant="header">{formatRoubles(sumLineTotals([line]))}</Text>
              {line.qty > 1 && (
                <Text variant="caption" color="textSecondary">
                  {formatQuantityAndPrice(line)}
                </Text>
              )}
            </Column>
            <Row gap="xs">
              {/* At a quantity of 1 the stepper shows its own bin. */}
              {line.qty > 1 && (
                <IconButton
                  icon="trash-outline"
                  color="textSecondary"
                  label={`${t('group.remove')}: ${line.tradeName}`}
                  onPress={() => changeQuantity(0)}
                />
              )}
              <Stepper
                value={line.qty}
                maxValue={getMaxQuantity(line.available)}
                itemName={line.tradeName}
                onChange={changeQuantity}
              />
            </Row>
          </Row>
        </Column>
      </SwipeToDelete>
      {needsRepair(line) && <LineRepairs line={line} lineKey={lineKey} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { backgroundColor: palette.card },
  price: { flexGrow: 1 },
});
