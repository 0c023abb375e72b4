import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row } from './Row';

export interface HeaderTitlesProps {
  title: string;
  subtitle?: string;
  /** A tab's header: a larger title at the left and no back button. */
  isRoot?: boolean;
  /** Makes the titles a button that shows them in full. */
  titleAction?: { label: string; onPress: () => void };
}

export function HeaderTitles({
  title,
  subtitle,
  isRoot,
  titleAction,
}: HeaderTitlesProps): ReactElement {
  const align = isRoot ? 'left' : 'center';
  const titles = (
    <>
      <Text role="heading" variant={isRoot ? 'price' : 'header'} align={align} numberOfLines={2}>
        {title}
      </Text>
      <Row gap="xs" justify={isRoot ? 'flex-start' : 'center'}>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            align={align}
            numberOfLines={titleAction ? 1 : 2}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
        {titleAction && <Icon name="chevron-down" size={14} />}
      </Row>
    </>
  );
  if (!titleAction) return <View style={styles.titles}>{titles}</View>;
  return (
    <Touchable aria-label={titleAction.label} onPress={titleAction.onPress} style={styles.titles}>
      {titles}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, justifyContent: 'center' },
  subtitle: { flexShrink: 1 },
});
