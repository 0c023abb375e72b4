import type { Account } from '@medunitsa/domain/contract/accounts';
import { formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { Row } from '../../components/layout/Row';
import { MAX_BAR_FONT_SCALE, palette, radii } from '../../theme';

const AVATAR_SIZE = 60;

interface Props {
  account: Account;
  onEditName: () => void;
}

export function IdentityCard({ account: { name, phone }, onEditName }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const formattedPhone = formatPhone({ number: phone });
  return (
    <Card onPress={onEditName}>
      <Row gap="md">
        <Decoration>
          <View aria-hidden style={styles.avatar}>
            {name ? (
              <Text variant="title" color="textInverse" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {Array.from(name)[0].toUpperCase()}
              </Text>
            ) : (
              <Icon name="person" size={26} color="textInverse" />
            )}
          </View>
        </Decoration>
        <Column fills>
          <Text variant="section">{name ?? formattedPhone}</Text>
          {name !== null && <Text color="textSecondary">{formattedPhone}</Text>}
          <Text weight="medium" color="brand">
            {t(name === null ? 'name.add' : 'name.change')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.brand,
  },
});
