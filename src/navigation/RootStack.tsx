import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServices } from '../hooks/useServices';
import { CloudBrowserScreen } from '../screens/CloudBrowserScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { LearnScreen } from '../screens/LearnScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { NotesScreen } from '../screens/NotesScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PlaylistsScreen } from '../screens/PlaylistsScreen';
import { PreparationScreen } from '../screens/PreparationScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReceiveScreen } from '../screens/ReceiveScreen';
import { ReleaseImportScreen } from '../screens/ReleaseImportScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { StartScreen } from '../screens/StartScreen';
import { StudyScreen } from '../screens/StudyScreen';
import { colors } from '../theme';
import { linking } from './linking';
import type { Routes } from './routes';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator<Routes>();
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

export function RootStack() {
  const { preview } = useServices();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={preview.stop}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right', fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) => <ScreenFrame name={route.name}>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Playlists" component={PlaylistsScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Receive" component={ReceiveScreen} />
        <Stack.Screen name="Learn" component={LearnScreen} />
        <Stack.Screen name="ReleaseImport" component={ReleaseImportScreen} />
        <Stack.Screen name="Preparation" component={PreparationScreen} />
        <Stack.Screen name="Study" component={StudyScreen} />
        <Stack.Screen name="CloudBrowser" component={CloudBrowserScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
