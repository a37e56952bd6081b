import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnalysisScreen } from '../../features/analysis';
import { HomeScreen } from '../../features/home';
import { PracticeScreen } from '../../features/practice';
import { SignInPrompt, SyncPausedBanner } from '../../features/sync';
import {
  FONT_FAMILIES,
  FontScaleLimit,
  usePalette,
  type IconGlyph,
} from '../../shared/ui';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  Glyph: IconGlyph,
): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS is English: "<title>, tab, 1 of 3".
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => (
      <Glyph color={color} size={24} strokeWidth={focused ? 2.5 : 1.75} />
    ),
  };
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <FontScaleLimit>
        <SyncPausedBanner />
      </FontScaleLimit>
      <BottomTabBar {...props} />
    </>
  );
}

function HomeTab() {
  return <HomeScreen signInPrompt={<SignInPrompt />} />;
}

export function Tabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette['muted-foreground'],
        // The bar has a fixed height, which a scaled label would overflow.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.bold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 18,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeTab}
        options={createTabOptions('ホーム', House)}
      />
      <Tab.Screen
        name="Practice"
        component={PracticeScreen}
        options={createTabOptions('演習', BookOpen)}
      />
      <Tab.Screen
        name="Analysis"
        component={AnalysisScreen}
        options={createTabOptions('分析', ChartColumn)}
      />
    </Tab.Navigator>
  );
}
