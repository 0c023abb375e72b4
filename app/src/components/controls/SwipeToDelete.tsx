import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { animationDriver, palette, radii } from '../../theme';
import { Icon } from '../common/Icon';

interface Props {
  /** Needs an opaque background, and a visible delete button for those who cannot swipe. */
  children: ReactNode;
  onDelete: () => void;
}

function renderDeleteHint(): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name="trash-outline" size={24} color="danger" />
    </View>
  );
}

export function SwipeToDelete({ children, onDelete }: Props): ReactElement {
  return (
    <Swipeable
      renderRightActions={renderDeleteHint}
      useNativeAnimations={animationDriver.useNativeDriver}
      rightThreshold={72}
      onSwipeableOpen={(_direction, swipeable) => {
        swipeable.close();
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    margin: 1,
    borderRadius: radii.card,
    backgroundColor: palette.dangerTint,
  },
});
