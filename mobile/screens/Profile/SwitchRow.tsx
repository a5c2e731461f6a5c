import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { Touchable } from '../../components/base/Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        tone={isOn ? 'primary' : 'muted'}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
