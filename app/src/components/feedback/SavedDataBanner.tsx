import { formatCityDateTime } from '@medunitsa/domain/time/formatCityTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QueryStatus } from '../../services/queryClient';
import { useIsOffline } from '../../store/connectivityStore';
import { useCity } from '../../store/preferencesStore';
import { MAX_BAR_FONT_SCALE, palette, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';

interface Props {
  query: QueryStatus;
  /** Epoch milliseconds at which the shown data was received, if known. */
  savedAt?: number;
}

/** Goes under the header of a screen that shows data. Visible while that data cannot be refreshed. */
export function SavedDataBanner({ query, savedAt }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useCity();
  const isOffline = useIsOffline();
  if (!isOffline && query.error === null) return null;
  return (
    <Row style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text
        role="alert"
        variant="caption"
        weight="medium"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {savedAt === undefined
          ? t('savedData')
          : t('savedDataFrom', { time: formatCityDateTime(new Date(savedAt), utcOffsetMinutes) })}
      </Text>
      <IconButton
        icon="refresh"
        color="warning"
        label={t('retry')}
        isDisabled={query.isFetching}
        onPress={query.refetch}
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
