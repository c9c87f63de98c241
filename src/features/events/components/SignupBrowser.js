import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  CourtIllustration,
  EmptyState,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useServices } from '../../../services';
import { createStyles } from '../../../theme';
import { isHttpsUrl, isSystemUrl, openExternalUrl, parseHostname } from '../externalLinks';
import { StateScroller } from './StateScroller';

/** Only https pages load in the app. The system opens http, mailto and tel links. */
function shouldLoadUrl(url) {
  if (isSystemUrl(url)) {
    openExternalUrl(url);
  }
  return isHttpsUrl(url);
}

export function SignupBrowser({ url }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();
  const { WebView } = useServices();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const hostname = parseHostname(currentUrl);
  const browserAction = {
    label: t('browser.openExternally'),
    onPress: () => openExternalUrl(currentUrl),
  };

  function handleNavigate(nextUrl) {
    if (isHttpsUrl(nextUrl)) {
      setCurrentUrl(nextUrl);
    }
  }

  function retryLoad() {
    setProgress(0);
    setHasFailed(false);
  }

  function renderPage() {
    if (!isHttpsUrl(url)) {
      return (
        <StateScroller>
          <EmptyState
            title={t('browser.insecureTitle')}
            message={t('browser.insecureMessage')}
            action={browserAction}
          />
        </StateScroller>
      );
    }
    if (hasFailed) {
      return (
        <StateScroller>
          <EmptyState
            illustration={<CourtIllustration isBallOut />}
            title={t('browser.failedTitle')}
            message={t('browser.failedMessage', { hostname })}
            action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: retryLoad }}
            secondaryActions={[browserAction]}
          />
        </StateScroller>
      );
    }
    return (
      <SafeAreaView edges={['bottom']} style={styles.page}>
        <WebView
          url={url}
          onProgress={setProgress}
          onNavigate={handleNavigate}
          onError={() => setHasFailed(true)}
          shouldLoadUrl={shouldLoadUrl}
        />
        {progress < 1 && (
          <View style={styles.progress}>
            <ProgressBar fraction={progress} label={t('browser.loading')} />
          </View>
        )}
      </SafeAreaView>
    );
  }

  const header = (
    <Row>
      <IconButton icon="close" label={t('common:actions.close')} onPress={navigation.goBack} />
      <Row gap="xs" justify="center" isFlexible>
        <Icon
          name={isHttpsUrl(currentUrl) ? 'lock' : 'lock-open-alert'}
          size={14}
          color="textMuted"
        />
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="head" style={styles.hostname}>
          {hostname}
        </Text>
      </Row>
      <IconButton icon="open-in-new" {...browserAction} />
    </Row>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {renderPage()}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  hostname: { flexShrink: 1 },
  page: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
