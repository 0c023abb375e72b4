import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { palette } from '../../theme';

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
