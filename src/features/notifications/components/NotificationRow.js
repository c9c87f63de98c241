import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  IconTile,
  Row,
  Text,
  Touchable,
  useHaptics,
} from '../../../components';
import { useSetPendingLink, useSubmit } from '../../../hooks';
import { createStyles } from '../../../theme';
import { formatElapsedTime, formatRelativeTime, joinDetails } from '../../../utils';
import { useRunNotificationActionMutation } from '../api';
import { CATEGORY_ICONS } from '../categories';
import { useRequestNotificationPermission } from '../useRequestNotificationPermission';

const LEADING_SIZE = 44;

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  summary: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  unreadDot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
  actions: { marginLeft: LEADING_SIZE + spacing.md, marginBottom: spacing.md },
}));

function ActionButton({ action, isPrimary, onDone }) {
  const [runAction] = useRunNotificationActionMutation();
  const { triggerSuccess } = useHaptics();
  const requestPermission = useRequestNotificationPermission();
  const { submit, isPending } = useSubmit(async () => {
    await runAction(action).unwrap();
    triggerSuccess();
    onDone();
    requestPermission();
  });
  return (
    <Button
      label={action.title}
      size="medium"
      isFlexible
      variant={isPrimary ? 'primary' : 'secondary'}
      isPending={isPending}
      onPress={submit}
    />
  );
}

export function NotificationRow({ notification, isUnread }) {
  const { actor, category, title, body, link, actions, createdAt } = notification;
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const setPendingLink = useSetPendingLink();

  function openSubject() {
    setPendingLink(link);
  }

  return (
    <View>
      <Touchable
        aria-label={joinDetails(
          isUnread && t('inbox.unread'),
          title,
          body,
          formatRelativeTime(createdAt),
        )}
        onPress={openSubject}
        style={styles.summary}
      >
        {actor ? (
          <Avatar player={actor} size={LEADING_SIZE} />
        ) : (
          <IconTile icon={CATEGORY_ICONS[category]} size={LEADING_SIZE} />
        )}
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {body}
          </Text>
        </Column>
        <Column gap="sm" align="flex-end">
          <Text variant="small" color="textMuted">
            {formatElapsedTime(createdAt)}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Column>
      </Touchable>
      {actions.length > 0 && (
        <Row style={styles.actions}>
          {actions.map((action, index) => (
            <ActionButton
              key={action.path}
              action={action}
              isPrimary={index === 0}
              onDone={openSubject}
            />
          ))}
        </Row>
      )}
    </View>
  );
}
