import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '../api';
import { EmptyState } from '../components';
import { createStyles } from '../theme';

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
}));

function CrashScreen({ onRestart }) {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const dispatch = useDispatch();

  function restartApp() {
    // A cached response from an older version of the app would cause the same error again.
    dispatch(api.util.resetApiState());
    onRestart();
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: restartApp }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
