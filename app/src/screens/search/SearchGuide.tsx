import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { Row } from '../../components/layout/Row';

const STEPS = [
  { name: 'find', icon: 'search-outline', tone: 'brand' },
  { name: 'compare', icon: 'pricetags-outline', tone: 'success' },
  { name: 'reserve', icon: 'bag-check-outline', tone: 'info' },
] as const;

export function SearchGuide(): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Card>
      <Text role="heading" variant="header">
        {t('guide.title')}
      </Text>
      <Column gap="lg">
        {STEPS.map(({ name, icon, tone }) => (
          <Row key={name} gap="md" align="flex-start">
            <Decoration>
              <IconDisc icon={icon} tone={tone} />
            </Decoration>
            <Column fills>
              <Text variant="cardTitle">{t(`guide.${name}.title`)}</Text>
              <Text color="textSecondary">{t(`guide.${name}.description`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
