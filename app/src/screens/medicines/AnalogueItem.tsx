import type { Analogue } from '@medunitsa/domain/contract/catalogue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { PackCard } from '../../components/medicines/PackCard';
import { spacing } from '../../theme';
import { SectionTitle } from './SectionTitle';

interface Props {
  analogue: Analogue;
  /** Undefined for the first item. */
  previousAnalogue: Analogue | undefined;
}

export function AnalogueItem({ analogue, previousAnalogue }: Props): ReactElement {
  const { t } = useTranslation('medicine');
  const navigation = useNavigation();
  const { medicineId, hasSameFormAndStrength } = analogue;
  const startsSection = hasSameFormAndStrength !== previousAnalogue?.hasSameFormAndStrength;
  const sectionName = hasSameFormAndStrength ? 'sameFormAndStrength' : 'otherFormOrStrength';
  return (
    <Column gap="sm" style={styles.item}>
      {startsSection && <SectionTitle title={t(`analogues.${sectionName}`)} />}
      <PackCard
        pack={analogue}
        onPress={() =>
          navigation.navigate('MedicineResults', { medicineId, preferredIds: medicineId })
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.sm },
});
