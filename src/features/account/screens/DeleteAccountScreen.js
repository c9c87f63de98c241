import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDeleteAccountMutation } from '../../../api';
import {
  Banner,
  ConfirmedButton,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  showSuccessToast,
} from '../../../components';
import { endSession } from '../../../store/sessionSlice';

const REMOVED_ITEMS = [
  { name: 'profile', icon: 'account-outline' },
  { name: 'social', icon: 'comment-outline' },
  { name: 'plans', icon: 'calendar-remove-outline' },
];
const KEPT_ITEMS = [
  { name: 'results', icon: 'scoreboard-outline' },
  { name: 'clubs', icon: 'domain' },
];

function ConsequenceList({ title, items, tone }) {
  const { t } = useTranslation('account');
  return (
    <>
      <SectionLabel title={title} />
      <ListGroup>
        {items.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`deletion.items.${name}.title`)}
            subtitle={t(`deletion.items.${name}.details`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [deleteAccount] = useDeleteAccountMutation();

  async function submitDeletion() {
    await deleteAccount().unwrap();
    dispatch(endSession());
    showSuccessToast(t('deletion.success'));
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <ConfirmedButton
          label={t('deletion.action')}
          icon="delete-outline"
          variant="danger"
          confirmation={{
            title: t('deletion.confirmTitle'),
            message: t('deletion.confirmMessage'),
            confirmLabel: t('deletion.confirm'),
            cancelLabel: t('deletion.keep'),
          }}
          onConfirm={submitDeletion}
        />
      }
    >
      <Banner tone="warning" message={t('deletion.warning')} />
      <ConsequenceList title={t('deletion.removed')} items={REMOVED_ITEMS} tone="error" />
      <ConsequenceList title={t('deletion.kept')} items={KEPT_ITEMS} tone="neutral" />
    </Screen>
  );
}
