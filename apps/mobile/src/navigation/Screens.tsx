import { DefaultTheme, NavigationContainer, useNavigation, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useScheme } from '@/hooks/useTheme';
import { BookDetailsScreen } from '@/screens/BookDetailsScreen';
import { BookmarksScreen } from '@/screens/BookmarksScreen';
import { ContentsScreen } from '@/screens/contents/ContentsScreen';
import { FindScreen } from '@/screens/FindScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { ServiceFormScreen } from '@/screens/online/ServiceFormScreen';
import { ServicesScreen } from '@/screens/online/ServicesScreen';
import { PlayerScreen } from '@/screens/player/PlayerScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { VoicesScreen } from '@/screens/VoicesScreen';
import { WifiImportScreen } from '@/screens/WifiImportScreen';
import { noteSceneChange, outdateAnnouncement } from '@/stores/announcer';
import { useSettings } from '@/stores/settings';
import { PALETTES } from '@/utils/theme';
import { navigationHandle } from './handle';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

function navigationTheme(scheme: keyof typeof PALETTES): Theme {
  const { accent, background, text, divider, error } = PALETTES[scheme];
  const colors = { primary: accent, background, card: background, text, border: divider, notification: error };
  return { ...DefaultTheme, dark: scheme === 'dark', colors };
}

function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      hint={t('library.settingsHint')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

export function Screens() {
  const { t } = useTranslation();
  const theme = navigationTheme(useScheme());
  const online = useSettings((settings) => settings.libraryView === 'online');
  return (
    <NavigationContainer
      ref={navigationHandle}
      theme={theme}
      onStateChange={noteSceneChange}
      documentTitle={{ formatter: (options) => `${options?.title} – ${t('common.appName')}` }}
    >
      <Stack.Navigator
        // Before the screen underneath is drawn, whose live region would say the last message again.
        screenListeners={{ beforeRemove: outdateAnnouncement }}
        screenOptions={{ headerTitleStyle: { fontWeight: '600' } }}
      >
        <Stack.Screen
          name="Library"
          component={LibraryScreen}
          options={{
            title: t(online ? 'library.onlineTitle' : 'library.title'),
            headerRight: () => <SettingsButton />,
          }}
        />
        <Stack.Screen name="Import" component={ImportScreen} options={{ title: t('imports.title') }} />
        <Stack.Screen name="WifiImport" component={WifiImportScreen} options={{ title: t('wifi.title') }} />
        <Stack.Screen name="Player" component={PlayerScreen} options={{ title: t('player.title') }} />
        <Stack.Screen name="Contents" component={ContentsScreen} options={{ title: t('player.contents.title') }} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} options={{ title: t('player.bookmarks.title') }} />
        <Stack.Screen name="Find" component={FindScreen} options={{ title: t('find.title') }} />
        <Stack.Screen name="BookDetails" component={BookDetailsScreen} options={{ title: t('library.detailsTitle') }} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
        <Stack.Screen
          name="Voices"
          component={VoicesScreen}
          options={({ route }) => ({
            title: t(route.params.scope === 'book' ? 'settings.voices.bookTitle' : 'settings.defaultVoice'),
          })}
        />
        <Stack.Screen name="Services" component={ServicesScreen} options={{ title: t('online.servicesTitle') }} />
        <Stack.Screen name="ServiceForm" component={ServiceFormScreen} options={{ title: t('online.formTitle') }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
