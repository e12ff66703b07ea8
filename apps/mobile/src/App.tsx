import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/dialogs/DialogHost';
import { useStartUp } from '@/hooks/useStartUp';
import { themed } from '@/hooks/useTheme';
import { i18n } from '@/i18n';
import { Screens } from '@/navigation/Screens';
import { StartFailure } from '@/screens/StartFailure';

export function App() {
  const styles = useStyles();
  const startUp = useStartUp();
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <View role="main" style={styles.app}>
          {startUp.state === 'ready' && <Screens />}
          {startUp.state === 'failed' && <StartFailure reason={startUp.reason} onRetry={startUp.retry} />}
        </View>
        <DialogHost />
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

const useStyles = themed((palette) => ({ app: { flex: 1, backgroundColor: palette.background } }));
