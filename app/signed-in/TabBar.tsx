import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import type { Tab } from './routing';

interface ButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab: { name, icon, useBadge }, isSelected, onPress }: ButtonProps) {
  const waiting = useBadge();
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={waiting > 0 ? `${name}, ${waiting} new` : name}
      className="min-h-[65px] flex-1 items-center justify-center gap-1"
      onPress={onPress}
    >
      <View>
        <Icon icon={icon} tone={tone} size={24} />
        <Badge count={waiting} className="absolute -top-2 left-4" />
      </View>
      {/* Five labels fill a narrow phone, so like the system's own tab bars they do not grow. */}
      <Text tone={tone} allowFontScaling={false} className="text-[11px] font-semibold leading-4">
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets, tabs }: BottomTabBarProps & { tabs: Tab[] }) {
  function select(tab: Tab, index: number) {
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(tab.name);
  }

  return (
    <View
      role="tablist"
      testID="tab-bar"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => select(tab, index)}
        />
      ))}
    </View>
  );
}
