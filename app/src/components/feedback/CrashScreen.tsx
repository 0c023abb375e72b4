import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { palette } from '../../theme';
import { Button } from '../common/Button';
import { StatusMessage } from './StatusMessage';

export function CrashScreen({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        icon="bandage-outline"
        title={t('crash.title')}
        description={t('crash.description')}
      >
        <Button label={t('crash.continue')} onPress={onContinue} />
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', backgroundColor: palette.page },
});
