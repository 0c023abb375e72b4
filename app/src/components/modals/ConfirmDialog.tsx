import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../theme';
import type { IconName } from '../common/Icon';
import { StatusMessage } from '../feedback/StatusMessage';
import { ConfirmButtons, type ConfirmButtonsProps } from './ConfirmButtons';
import { ModalFrame } from './ModalFrame';
import { useCloseOnBlur } from './useCloseOnBlur';

interface Props extends ConfirmButtonsProps {
  icon: IconName;
  title: string;
  description: string;
}

/** Confirms a destructive action. Open while mounted. */
export function ConfirmDialog({ icon, title, description, ...buttonProps }: Props): ReactElement {
  useCloseOnBlur(buttonProps.onCancel);
  return (
    <ModalFrame title={title} position="center" onClose={buttonProps.onCancel}>
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false}>
          <StatusMessage tone="danger" icon={icon} title={title} description={description} />
        </ScrollView>
        <View style={styles.buttons}>
          <ConfirmButtons {...buttonProps} />
        </View>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    marginBottom: spacing.xxxl,
    borderRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  buttons: { padding: spacing.lg, paddingTop: spacing.xs },
});
