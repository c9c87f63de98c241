import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBlockPlayerMutation } from '../../../api';
import { IconButton, OptionSheet, showSuccessToast, useConfirmedSubmit } from '../../../components';
import { getFirstName, useDisclosure } from '../../../utils';

/** Offers to block `player`, and to report them or, with `subjectType`, what they wrote. */
export function PlayerMenuButton({
  player,
  subjectType = 'player',
  subjectId = player.id,
  variant,
  onBlocked,
}) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const [blockPlayer] = useBlockPlayerMutation();
  const name = getFirstName(player);

  function buildConfirmation() {
    return {
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    };
  }

  const { submit: confirmBlock, isPending } = useConfirmedSubmit(buildConfirmation, async () => {
    await blockPlayer({ userId: player.id }).unwrap();
    showSuccessToast(t('block.success', { name }));
    onBlocked?.();
  });

  const handlerByOption = {
    report: () => navigation.navigate('Report', { subjectType, subjectId }),
    block: confirmBlock,
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t(`menu.${subjectType}`, { name: player.displayName })}
        variant={variant}
        isPending={isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={player.displayName}
        options={[
          { value: 'report', label: t(`report.titles.${subjectType}`), icon: 'flag-outline' },
          {
            value: 'block',
            label: t('block.label', { name }),
            icon: 'account-cancel-outline',
            tone: 'error',
          },
        ]}
        onSelect={(option) => handlerByOption[option]()}
      />
    </>
  );
}
