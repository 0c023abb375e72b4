import { formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { Row } from '../../components/layout/Row';
import { useSessionStore } from '../../store/sessionStore';

/** For a shopper who is signed out, or whose session has expired. */
export function GuestCard(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'guest' });
  const navigation = useNavigation();
  const expiredAccount = useSessionStore((state) => state.account);
  return (
    <Card>
      <Row gap="md">
        <Decoration>
          <IconDisc icon="person-outline" tone={expiredAccount ? 'warning' : 'brand'} />
        </Decoration>
        <Column fills>
          <Text variant="section">{t(expiredAccount ? 'expiredTitle' : 'title')}</Text>
        </Column>
      </Row>
      <Text color="textSecondary">
        {expiredAccount
          ? t('expiredDescription', { phone: formatPhone({ number: expiredAccount.phone }) })
          : t('description')}
      </Text>
      <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
