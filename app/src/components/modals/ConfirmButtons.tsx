import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { Button } from '../common/Button';
import { MaxFontScaleContext } from '../common/fontScaleContext';
import { Row } from '../layout/Row';

export interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row wraps>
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
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
