import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarBackground } from '@/components/navigation/TabBarBackground';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useMe } from '@/hooks/useMe';
import { isStaff } from '@/lib/roles';

const createTabOptions = (
  title: string,
  icon: 'compass' | 'ticket' | 'key' | 'settings',
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      size={sizes.iconLarge}
      color={focused ? 'button' : 'textSecondary'}
    />
  ),
  // The bar has a fixed height; iOS shows a large label on a long press instead.
  tabBarLabel: ({ focused }) => (
    <AppText
      variant="tabLabel"
      color={focused ? 'button' : 'textSecondary'}
      allowFontScaling={false}
      numberOfLines={1}
      style={{ maxWidth: sizes.touchTarget * 2 }}
    >
      {title}
    </AppText>
  ),
});

export default function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { data: user } = useMe();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarBackground: () => <TabBarBackground />,
        tabBarStyle: {
          position: 'absolute',
          height: sizes.row + insets.bottom,
          borderColor: colors.border,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('mosques.title'), 'compass')} />
      <Tabs.Screen
        name="reservations"
        options={createTabOptions(t('reservations.title'), 'ticket')}
      />
      <Tabs.Screen
        name="admin"
        options={{
          ...createTabOptions(t('admin.title'), 'key'),
          href: isStaff(user) ? undefined : null,
        }}
      />
      <Tabs.Screen name="settings" options={createTabOptions(t('settings.title'), 'settings')} />
    </Tabs>
  );
}
