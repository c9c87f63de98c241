import { createRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { registerApp } from '../src/registerApp';
import { ThemeProvider } from '../src/theme';
import { createFakePushGateway } from './fakePushGateway';
import { AccountPicker } from './testLogins/AccountPicker';
import { createFakePasskeyAdapter } from './testLogins/fakePasskeyAdapter';

const styles = StyleSheet.create({ root: { flex: 1 } });
const accountPickerRef = createRef();

function AppWithAccountPicker({ children }) {
  return (
    <View style={styles.root}>
      {children}
      <ThemeProvider appearance="dark">
        <AccountPicker ref={accountPickerRef} />
      </ThemeProvider>
    </View>
  );
}

/** Registers the app against the dev server, with the test logins and the fake push gateway. */
export function registerDevApp({ services, serverUrl }) {
  const devServices = {
    ...services,
    apiUrl: serverUrl,
    publicUrl: serverUrl,
    passkeys: createFakePasskeyAdapter({
      selectLogin: () => accountPickerRef.current.selectLogin(),
    }),
    pushGateway: createFakePushGateway(),
  };
  registerApp(devServices, { Wrapper: AppWithAccountPicker });
}
