import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { readOperator } from '../../config/operator';
import type { StackScreenProps } from '../../navigation/routes';
import { LegalSection } from './LegalSection';

export function LegalTextScreen({
  route,
  navigation,
}: StackScreenProps<'LegalText'>): ReactElement {
  const { t } = useTranslation(['legal', 'common']);
  const { title, summary, sections } = t(route.params.document, { returnObjects: true });
  const operator = readOperator();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <Notice icon="shield-checkmark-outline" text={summary} />
        {operator !== null && (
          <LegalSection heading={t('operatorHeading')} paragraphs={[operator]} />
        )}
        {sections.map((section) => (
          <LegalSection key={section.heading} {...section} />
        ))}
        <Button variant="tinted" label={t('common:close')} onPress={navigation.goBack} />
      </ScrollContent>
    </Screen>
  );
}
