import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Input, ListGroup, ListRow, Text } from '../../src/components';
import { createStyles } from '../../src/theme';

const TEST_LOGINS = [
  { id: 'player', displayName: 'Lucía Ferrer', role: 'Player' },
  { id: 'opponent', displayName: 'Marcos Vidal', role: 'Opponent' },
  { id: 'admin', displayName: 'Carmen Ruiz', role: 'Admin of Club Las Encinas' },
];

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  backdrop: {
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));

/** `ref.selectLogin()` shows the picker and resolves to a login name, or null for a new account. */
export function AccountPicker({ ref }) {
  const styles = useStyles();
  const [request, setRequest] = useState(null);

  useImperativeHandle(ref, () => ({
    selectLogin: () => new Promise((resolve) => setRequest({ resolve })),
  }));

  function resolveRequest(loginName) {
    request.resolve(loginName);
    setRequest(null);
  }

  if (!request) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="dialog" aria-modal aria-label="Test logins" style={styles.dialog}>
        <Text variant="title">Test logins</Text>
        <Text variant="caption" color="textMuted">
          Development builds show this in place of the phone's passkey prompt.
        </Text>
        <ListGroup>
          {TEST_LOGINS.map((login) => (
            <ListRow
              key={login.id}
              leading={<Avatar player={login} />}
              title={login.displayName}
              subtitle={login.role}
              onPress={() => resolveRequest(login.id)}
            />
          ))}
          <ListRow
            icon="account-plus-outline"
            title="New account"
            subtitle="A phone with no passkey"
            onPress={() => resolveRequest(null)}
          />
        </ListGroup>
        <Input
          aria-label="Other login name"
          placeholder="Other login name"
          autoCapitalize="none"
          returnKeyType="go"
          onSubmitEditing={({ nativeEvent }) => resolveRequest(nativeEvent.text.trim())}
        />
      </View>
    </View>
  );
}
