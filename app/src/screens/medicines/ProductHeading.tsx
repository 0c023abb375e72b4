import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AnaloguesPill } from '../../components/medicines/AnaloguesPill';
import { formatIngredients } from '../../components/medicines/packText';

export function ProductHeading({ pack }: { pack: Pack }): ReactElement {
  return (
    <Row wraps justify="space-between">
      <Column style={styles.names}>
        <Text role="heading" variant="title">
          {pack.tradeName}
        </Text>
        {pack.activeIngredients.length > 0 && (
          <Text weight="medium" color="brand">
            {formatIngredients(pack)}
          </Text>
        )}
      </Column>
      <AnaloguesPill medicineId={pack.medicineId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { maxWidth: '100%' },
});
