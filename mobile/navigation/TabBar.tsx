import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/base/Icon';
import { Text } from '../components/base/Text';
import { Touchable } from '../components/base/Touchable';
import { colors, spacing } from '../constants/theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Today: { selected: 'calendar-check', unselected: 'calendar-check-outline' },
  Outlets: { selected: 'storefront', unselected: 'storefront-outline' },
  Census: { selected: 'map-marker-plus', unselected: 'map-marker-plus-outline' },
  Sync: { selected: 'cloud-sync', unselected: 'cloud-sync-outline' },
  ReviewVisits: { selected: 'clipboard-check', unselected: 'clipboard-check-outline' },
  Statistics: { selected: 'chart-box', unselected: 'chart-box-outline' },
  Profile: { selected: 'account-circle', unselected: 'account-circle-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
            </View>
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
});
