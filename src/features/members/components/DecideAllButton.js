import { useTranslation } from 'react-i18next';

import { useDecideAllJoinRequestsMutation } from '../../../api';
import { ConfirmedButton, showSuccessToast, useHaptics } from '../../../components';

export function DecideAllButton({ clubId, decision, requestCount, createdUntil }) {
  const { t } = useTranslation('members', { keyPrefix: `requests.${decision}All` });
  const { triggerSuccess } = useHaptics();
  const [decideAllJoinRequests] = useDecideAllJoinRequestsMutation();
  const isRejection = decision === 'reject';

  async function decideAll() {
    const body = { decision, createdUntil };
    const { decidedCount } = await decideAllJoinRequests({ id: clubId, body }).unwrap();
    triggerSuccess();
    showSuccessToast(t('done', { count: decidedCount }));
  }

  return (
    <ConfirmedButton
      label={t('action')}
      variant={isRejection ? 'secondary' : 'inverse'}
      size="medium"
      isFlexible
      confirmation={{
        title: t('title', { total: requestCount }),
        message: t('message'),
        isDestructive: isRejection,
      }}
      onConfirm={decideAll}
    />
  );
}
