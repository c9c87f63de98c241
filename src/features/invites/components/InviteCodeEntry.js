import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet } from '../../../components';
import { useSetPendingLink } from '../../../hooks';
import { useDisclosure } from '../../../utils';
import { getInvitePath, usePendingInvite } from '../usePendingInvite';
import { InviteCodeForm } from './InviteCodeForm';

/** For Profile setup: stores a code as the link to open once the profile is saved. */
export function InviteCodeEntry() {
  const { t } = useTranslation('invites');
  const sheet = useDisclosure();
  const setPendingLink = useSetPendingLink();
  const pendingInvite = usePendingInvite();

  function handleResolve(invite) {
    setPendingLink(getInvitePath(invite));
    sheet.close();
  }

  const rowProps = pendingInvite
    ? { icon: 'check', tone: 'success', title: t('entry.saved'), subtitle: t('entry.savedHint') }
    : { icon: 'ticket-confirmation-outline', title: t('entry.prompt') };

  return (
    <>
      <ListGroup>
        <ListRow {...rowProps} onPress={sheet.open} />
      </ListGroup>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('entry.title')}>
        <InviteCodeForm onResolve={handleResolve} />
      </Sheet>
    </>
  );
}
