import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from '../constants/layout';
import { colors } from '../constants/theme';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { NewCompositionScreen } from '../screens/NewComposition/NewCompositionScreen';
import { PaltaScreen } from '../screens/Palta/PaltaScreen';
import { PaltaSetupScreen } from '../screens/Palta/PaltaSetupScreen';
import { PracticeScreen } from '../screens/Palta/PracticeScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SuggestScreen } from '../screens/Suggest/SuggestScreen';
import type { RouteParams } from './routes';

const Stack = createStackNavigator<RouteParams>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootNavigator() {
  const motionOptions = useReducedMotion() ? ({ animation: 'none' } as const) : {};
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: layout.fill,
          gestureResponseDistance: 16,
          ...motionOptions,
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="NewComposition" component={NewCompositionScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="PaltaSetup" component={PaltaSetupScreen} />
        <Stack.Screen name="Palta" component={PaltaScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="Suggest" component={SuggestScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
