import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../common/Text';
import { OpenStateText } from './OpenStateText';

interface Props {
  pharmacy: Pharmacy;
  distanceLabel?: string;
  hidesOpenState?: boolean;
}

export function PharmacySummary({ pharmacy, distanceLabel, hidesOpenState }: Props): ReactElement {
  return (
    <View>
      <Text variant="cardTitle">{pharmacy.name}</Text>
      <Text variant="caption" color="textSecondary">
        {pharmacy.address}
      </Text>
      <View style={styles.status}>
        {!hidesOpenState && <OpenStateText pharmacy={pharmacy} />}
        {distanceLabel !== undefined && (
          <Text variant="caption" color="textSecondary">
            {distanceLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
