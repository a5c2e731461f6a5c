import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'muted' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size="md" color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
