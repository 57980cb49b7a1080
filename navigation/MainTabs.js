import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import { ROUTES } from '../constants/routes';
import { useHome } from '../hooks/useHome';
import AccountScreen from '../screens/account/AccountScreen';
import CentresScreen from '../screens/centres/CentresScreen';
import HomeScreen from '../screens/home/HomeScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import PaymentHistoryScreen from '../screens/payments/PaymentHistoryScreen';
import { COLORS, FONTS } from '../styles/tokens';

const Tab = createBottomTabNavigator();

// The default height clips this font's descenders.
const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: ROUTES.HOME, label: 'Home', icon: 'home', component: HomeScreen },
  {
    name: ROUTES.PAYMENT_HISTORY,
    label: 'Payments',
    icon: 'wallet',
    component: PaymentHistoryScreen,
  },
  { name: ROUTES.CENTRES, label: 'Centres', icon: 'location', component: CentresScreen },
  { name: ROUTES.INBOX, label: 'Inbox', icon: 'notifications', component: InboxScreen },
  { name: ROUTES.ACCOUNT, label: 'Account', icon: 'person', component: AccountScreen },
];

function getTabOptions({ label, icon }, unreadCount) {
  return {
    title: label,
    tabBarAccessibilityLabel: unreadCount ? `${label} tab, ${unreadCount} unread` : `${label} tab`,
    tabBarBadge: unreadCount > 99 ? '99+' : unreadCount || undefined,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export default function MainTabs() {
  const insets = useSafeAreaInsets();
  const unreadCount = useHome().data?.unreadCount;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.primary,
        tabBarInactiveTintColor: COLORS.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getTabOptions(tab, tab.name === ROUTES.INBOX ? unreadCount : 0)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderColor: COLORS.border, backgroundColor: COLORS.surface, paddingTop: 2 },
  label: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
  badge: { backgroundColor: COLORS.danger, fontFamily: FONTS.bold, fontSize: 11 },
});
