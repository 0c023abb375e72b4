import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AnaloguesPill } from '../../components/medicines/AnaloguesPill';
import { formatIngredients } from '../../components/medicines/packText';

const MAX_LARGE_TITLE_LENGTH = 24;

export function ProductHeading({ pack }: { pack: Pack }): ReactElement {
  const ingredients = formatIngredients(pack);
  const titleVariant = pack.tradeName.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title';
  return (
    <Row wraps justify="space-between">
      <Column style={styles.names}>
        <Text role="heading" variant={titleVariant}>
          {pack.tradeName}
        </Text>
        {ingredients !== '' && ingredients !== pack.tradeName && (
          <Text weight="medium" color="brand">
            {ingredients}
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
