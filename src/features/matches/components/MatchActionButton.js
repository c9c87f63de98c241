import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useMatchAction } from '../useMatchAction';

export function MatchActionButton({ match, action, onSuccess, ...buttonProps }) {
  const { t } = useTranslation('matches');
  const { runAction, isPending } = useMatchAction({ match, action, onSuccess });
  return (
    <Button
      label={t(`actions.${action}.label`)}
      onPress={runAction}
      isPending={isPending}
      {...buttonProps}
    />
  );
}
