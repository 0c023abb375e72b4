import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import flowerImage from '../../../assets/flower.png';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Row } from '../../components/layout/Row';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation(['regions', 'common']);
  return (
    <GradientHeader>
      <Row gap="md">
        <Decoration>
          <Image aria-hidden source={flowerImage} style={styles.flower} />
        </Decoration>
        <Column fills gap="xs">
          <Text
            role="heading"
            variant="pageTitle"
            color="textInverse"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('common:appName')}
          </Text>
          <Text color="textInverse" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('tagline')}
          </Text>
        </Column>
      </Row>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that the image needs as an adaptive icon.
  flower: { width: 132, height: 132, margin: -spacing.xxl },
});
