import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Ball, Column, CourtCover, Row, ScreenStatusBar, Text } from '../../../components';
import { createStyles, spacing } from '../../../theme';

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xl, padding: spacing.xl },
  tagline: { fontSize: 17, lineHeight: 22 },
}));

export function SignInLayout({ children }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScreenStatusBar isOverDarkContent />
      <CourtCover surface="clay" layout="full" hasBall style={styles.cover} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Column>
          <Row>
            <Ball size={30} />
            <Text variant="display">Volea</Text>
          </Row>
          <Text variant="hero" role="heading">
            {t('signIn.headline')}
          </Text>
          <Text color="onCover" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </Column>
        <Column>{children}</Column>
      </ScrollView>
    </View>
  );
}
