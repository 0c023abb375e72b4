import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  palette,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { ConfirmButtons } from './ConfirmButtons';
import { ModalFrame } from './ModalFrame';
import { UnsavedChangesContext } from './unsavedChanges';
import { useCloseOnBlur } from './useCloseOnBlur';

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
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const isConfirming = isCloseRequested && hasUnsavedChanges;
  useCloseOnBlur(onClose);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsCloseRequested(true);
    else onClose();
  }

  return (
    <ModalFrame title={title} position="flex-end" onClose={requestClose}>
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <Row style={styles.header}>
          <Text
            role="heading"
            variant="section"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {isConfirming ? t('discard.title') : title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('close')}
            onPress={isConfirming ? () => setIsCloseRequested(false) : requestClose}
          />
        </Row>
        <ScrollView
          key={contentKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {isConfirming && (
            <ConfirmButtons
              confirmLabel={t('discard.confirm')}
              cancelLabel={t('discard.cancel')}
              onConfirm={onClose}
              onCancel={() => setIsCloseRequested(false)}
            />
          )}
          {/* Hidden, not unmounted, so that a form keeps its text. */}
          <Column gap="md" style={isConfirming && styles.hidden}>
            <UnsavedChangesContext value={setHasUnsavedChanges}>{children}</UnsavedChangesContext>
          </Column>
        </ScrollView>
      </Animated.View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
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
  content: { padding: spacing.lg },
  hidden: { display: 'none' },
});
