import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '@/components/Icon';
import type {IconName} from '@/components/icons';
import {HomeScreen} from '@/screens/HomeScreen';
import {MyAddressesScreen} from '@/screens/MyAddressesScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {colors, typography} from '@/theme';

import type {TabParams} from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon
        name={icon}
        color={focused ? 'primary' : 'textSecondary'}
        size={24}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: {elevation: 0, height: TAB_BAR_HEIGHT + bottom},
      }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('tabs.map'), 'map')}
      />
      <Tab.Screen
        name="MyAddresses"
        component={MyAddressesScreen}
        options={createTabOptions(t('tabs.addresses'), 'mapPinHouse')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
