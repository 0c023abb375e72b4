import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../../theme';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { StatusMessage } from '../feedback/StatusMessage';
import { Row } from '../layout/Row';
import { ModalFrame } from './ModalFrame';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a destructive action. Open while mounted. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
  ...message
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalFrame title={message.title} position="center" onClose={onCancel}>
      <ScrollView style={styles.dialog}>
        <StatusMessage tone="danger" {...message}>
          <Row wraps style={styles.buttons}>
            <Button
              variant="tinted"
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant="destructive"
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
              style={styles.button}
            />
          </Row>
        </StatusMessage>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: 400,
    marginBottom: spacing.xxxl,
    borderRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  buttons: { alignSelf: 'stretch', marginTop: spacing.sm },
  button: { flexGrow: 1 },
});
