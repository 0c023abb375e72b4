import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { MAX_CONTENT_WIDTH, palette, radii, shadows, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';
import { ModalFrame } from './ModalFrame';

interface Props {
  title: string;
  onClose: () => void;
  /** A change scrolls the sheet back to its top. */
  contentKey?: string;
  children: ReactNode;
}

/** Open while mounted. iOS shows one modal at a time, so unmount one before mounting the next. */
export function Sheet({ title, onClose, contentKey, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const translateY = useTransitionValue(0, 240);
  return (
    <ModalFrame title={title} position="flex-end" onClose={onClose}>
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <Row style={styles.header}>
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" color="textSecondary" label={t('close')} onPress={onClose} />
        </Row>
        <ScrollView
          key={contentKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  header: {
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});
