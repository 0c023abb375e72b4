import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';
import { CallScriptLine } from './CallScriptLine';
import type { CallLine } from './callSubject';

interface Props {
  /** The branch's address, which a call centre asks for. */
  address: string;
  lines: readonly CallLine[];
  orderNumber?: string;
}

/** What to say during the call. */
export function CallScript({ address, lines, orderNumber }: Props): ReactElement {
  const { t } = useTranslation('call', { keyPrefix: 'script' });
  return (
    <Card testID="call-script" style={styles.card}>
      <Row>
        <Icon name="chatbubble-ellipses-outline" size={16} />
        <Text role="heading" variant="caption" weight="semibold" color="brand">
          {t('title')}
        </Text>
      </Row>
      {lines.length > 0 && <Text>{t('askStock')}</Text>}
      {lines.map((line, index) => (
        <CallScriptLine key={index} line={line} />
      ))}
      {orderNumber !== undefined && (
        <>
          <Text>{t('askOrder')}</Text>
          <Text selectable variant="title" color="brand">
            {t('orderNumber', { orderNumber })}
          </Text>
        </>
      )}
      <Text>{t('address', { address })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    borderColor: palette.brandBorder,
    backgroundColor: palette.brandSelected,
  },
});
