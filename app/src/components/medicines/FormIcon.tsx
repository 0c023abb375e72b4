import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../theme';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';

const PILL_FORM_PATTERN = /^(?:таблетки|капсулы|драже|пастилки)/;

const FORM_ICONS: [pattern: RegExp, icon: IconName][] = [
  [/^капли/, 'eyedrop-outline'],
  [/^(?:спрей|аэрозоль)|ингаляц/, 'cloud-outline'],
  [/инъекц|инфуз|внутривен|внутримыш|подкожн/, 'flask-outline'],
  [/^(?:раствор|суспензия|сироп|настойка|эмульсия)/, 'water-outline'],
  [/^(?:мазь|крем|гель|паста|линимент)/, 'hand-left-outline'],
  [/^(?:порошок|гранулы)/, 'beaker-outline'],
  [/пластыр|трансдермальн/, 'bandage-outline'],
];

export function FormIcon({ form }: { form: string }): ReactElement {
  if (!PILL_FORM_PATTERN.test(form)) {
    const icon = FORM_ICONS.find(([pattern]) => pattern.test(form))?.[1];
    return <IconDisc icon={icon ?? 'medkit-outline'} />;
  }
  // Ionicons has no pill.
  return (
    <View style={styles.disc}>
      <View style={styles.capsule}>
        <View style={styles.capsuleHalf} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
  capsule: {
    width: 24,
    height: 11,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: palette.brand,
    borderRadius: radii.pill,
    transform: [{ rotate: '-45deg' }],
  },
  capsuleHalf: { flex: 1, width: '50%', backgroundColor: palette.brand },
});
