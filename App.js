import {useEffect} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useProfile} from './data/account/profile';
import {openSession, useSession} from './data/account/session';
import {scheduleBackgroundWork} from './data/device/backgroundFetch';
import {listenForInvitations} from './data/invitation';
import {syncInBackground} from './data/sync';
import {translatorFor} from './logic/localization/translator';
import {TranslatorContext} from './logic/localization/useTranslator';
import Navigation from './navigation/Navigation';
import Blocked from './pages/Blocked';
import CrashBoundary from './pages/Crash/CrashBoundary';
import Welcome from './pages/Welcome';
import {THEMES} from './styles/themes';
import {ThemeContext} from './styles/theming';

const SCREENS = {
  new: Welcome,
  restoring: Blocked,
  blocked: Blocked,
  ready: Navigation,
};

export default function App() {
  const Screen = useSession(({status}) => SCREENS[status]);
  const theme = useProfile(({themeId}) => THEMES[themeId]);
  const language = useProfile((profile) => profile.language);

  useEffect(() => {
    openSession();
    scheduleBackgroundWork(syncInBackground);
    return listenForInvitations();
  }, []);

  // Nothing is drawn until the stored theme and font are known.
  if (!Screen) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <TranslatorContext value={translatorFor(language)}>
            <StatusBar
              barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            <CrashBoundary>
              <Screen />
            </CrashBoundary>
          </TranslatorContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
