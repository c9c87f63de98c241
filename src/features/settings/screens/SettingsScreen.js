import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  ConfirmedButton,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  Segments,
} from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { LANGUAGES } from '../../../i18n';
import { useServices } from '../../../services';
import { selectAppearance, setAppearance, setLanguage } from '../../../store/preferencesSlice';
import { useSignOut } from '../../auth';
import { RecoveryCodeRow } from '../components/RecoveryCodeRow';

const APPEARANCES = ['system', 'light', 'dark'];

function PreferenceSegments({ name, values, value, onChange }) {
  const { t } = useTranslation('settings');
  const title = t(`${name}.title`);
  const options = values.map((option) => ({ value: option, label: t(`${name}.${option}`) }));
  return (
    <>
      <SectionLabel title={title} />
      <Segments label={title} options={options} value={value} onChange={onChange} />
    </>
  );
}

function SignOutButton() {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();

  return (
    <ConfirmedButton
      label={t('signOut.action')}
      icon="logout"
      variant="secondary"
      confirmation={{
        title: t('signOut.title'),
        message: t('signOut.message'),
        isDestructive: false,
      }}
      onConfirm={signOut}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation('settings');
  const { appVersion } = useServices();
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const mutedCount = useCurrentUser().mutedNotificationCategories.length;

  return (
    <Screen title={t('title')}>
      <PreferenceSegments
        name="language"
        values={LANGUAGES}
        value={i18n.language}
        onChange={(language) => dispatch(setLanguage(language))}
      />
      <PreferenceSegments
        name="appearance"
        values={APPEARANCES}
        value={appearance}
        onChange={(nextAppearance) => dispatch(setAppearance(nextAppearance))}
      />

      <SectionLabel title={t('general')} />
      <ListGroup>
        <ListRow
          icon="bell-outline"
          title={t('notifications.title')}
          subtitle={
            mutedCount > 0
              ? t('notifications.muted', { count: mutedCount })
              : t('notifications.hint')
          }
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="account-cancel-outline"
          title={t('blockedPlayers')}
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.version', { version: appVersion })}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>

      <SectionLabel title={t('account')} />
      <ListGroup>
        <RecoveryCodeRow />
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutButton />
    </Screen>
  );
}
