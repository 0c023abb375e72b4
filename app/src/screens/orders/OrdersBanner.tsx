import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import { Row } from '../../components/layout/Row';
import type { QueryStatus } from '../../services/queryClient';
import { useOrdersStore } from '../../store/ordersStore';
import { useSignedInAccount } from '../../store/sessionStore';
import { MAX_BAR_FONT_SCALE, palette, spacing } from '../../theme';

/** Visible while the saved orders cannot be refreshed: offline, or after the session has expired. */
export function OrdersBanner({ query }: { query: QueryStatus }): ReactElement | null {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isSignedIn = useSignedInAccount() !== null;
  const savedAt = useOrdersStore((state) => state.savedAt);
  if (savedAt === null) return null;
  if (isSignedIn) return <SavedDataBanner query={query} savedAt={savedAt} />;
  return (
    <Row style={styles.banner}>
      <Text
        variant="caption"
        weight="medium"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t('signIn.expired')}
      </Text>
      <Button
        isCompact
        variant="plain"
        label={t('signIn.action')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: palette.warningTint,
  },
  text: { flex: 1 },
});
