import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, useUpdateSettingsMutation } from '../../../api';
import {
  ListGroup,
  Screen,
  SectionLabel,
  showErrorToast,
  SwitchRow,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { CATEGORY_GROUPS, CATEGORY_ICONS } from '../categories';
import { PermissionBanner } from '../components/PermissionBanner';

/** A switch moves at once, and moves back if the save fails. */
function useMutedCategories() {
  const savedCategories = useCurrentUser().mutedNotificationCategories;
  const [pendingCategories, setPendingCategories] = useState(null);
  const [updateSettings] = useUpdateSettingsMutation();
  const mutedCategories = pendingCategories ?? savedCategories;

  async function setCategoryEnabled(category, isEnabled) {
    const otherCategories = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
    const nextCategories = isEnabled ? otherCategories : [...otherCategories, category];
    setPendingCategories(nextCategories);
    const { error } = await updateSettings({
      body: { mutedNotificationCategories: nextCategories },
    });
    // A later change may still be in flight.
    setPendingCategories((categories) => (categories === nextCategories ? null : categories));
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return { mutedCategories, setCategoryEnabled };
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { mutedCategories, setCategoryEnabled } = useMutedCategories();

  return (
    <Screen title={t('settings.title')}>
      <PermissionBanner />
      <Text color="textMuted">{t('settings.introduction')}</Text>
      {Object.entries(CATEGORY_GROUPS).map(([group, categories]) => (
        <Fragment key={group}>
          <SectionLabel title={t(`groups.${group}`)} />
          <ListGroup>
            {categories.map((category) => (
              <SwitchRow
                key={category}
                icon={CATEGORY_ICONS[category]}
                title={t(`categories.${category}.title`)}
                subtitle={t(`categories.${category}.description`)}
                value={!mutedCategories.includes(category)}
                onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
