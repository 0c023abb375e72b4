import {
  hasPriceIncrease,
  hasShortage,
  type CartLine,
  type LineKey,
} from '@medunitsa/domain/cart/cart';
import { acceptLinePrice } from '@medunitsa/domain/cart/cartEdits';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { editCart, setCartQuantity } from '../../store/cartStore';
import { palette, radii, spacing } from '../../theme';

interface Props {
  line: CartLine;
  lineKey: LineKey;
}

/** Why `line` cannot be ordered as it is, with the ways to fix it. */
export function LineRepairs({ line, lineKey }: Props): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const { available, currentPrice, medicineId, tradeName } = line;

  function renderAction(
    label: string,
    variant: 'primary' | 'plain',
    onPress: () => void,
  ): ReactElement {
    return (
      <Button
        isCompact
        variant={variant}
        label={label}
        accessibilityLabel={`${label}: ${tradeName}`}
        onPress={onPress}
        style={[styles.action, variant === 'plain' && styles.secondaryAction]}
      />
    );
  }

  return (
    <Column gap="sm" style={styles.repairs}>
      {hasShortage(line) && (
        <Text role="alert" weight="medium" color="danger">
          {available === 0 ? t('repair.soldOut') : t('repair.onlyLeft', { count: available })}
        </Text>
      )}
      {hasShortage(line) &&
        available > 0 &&
        renderAction(t('repair.take', { available }), 'primary', () =>
          setCartQuantity(lineKey, available, tradeName),
        )}
      {hasPriceIncrease(line) && (
        <>
          <Text role="alert" weight="medium" color="danger">
            {t('repair.priceIncreased', {
              oldPrice: formatRoubles(line.price),
              newPrice: formatRoubles(currentPrice),
            })}
          </Text>
          {renderAction(t('repair.acceptPrice'), 'primary', () =>
            editCart((cart) => acceptLinePrice(cart, lineKey, currentPrice)),
          )}
        </>
      )}
      <Row wraps>
        {renderAction(t('repair.findElsewhere'), available === 0 ? 'primary' : 'plain', () =>
          navigation.navigate('Offers', { medicineId }),
        )}
        {renderAction(t('repair.remove'), 'plain', () => setCartQuantity(lineKey, 0, tradeName))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  repairs: { padding: spacing.md, borderRadius: radii.button, backgroundColor: palette.dangerTint },
  action: { flexGrow: 1 },
  secondaryAction: { backgroundColor: palette.card },
});
