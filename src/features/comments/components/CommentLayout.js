import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Row, Text, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';

/** `caption` follows the author's name, `action` is a trailing button, and `children` follow the text. */
export function CommentLayout({ author, caption, text, action, children }) {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();

  return (
    <Row align="flex-start" gap="xs" style={[styles.row, action && styles.rowWithAction]}>
      <Touchable
        aria-label={t('openProfile', { name: author.displayName })}
        onPress={() => navigation.push('PlayerProfile', { playerId: author.id })}
        style={styles.avatar}
      >
        <Avatar player={author} size={36} />
      </Touchable>
      <Column gap="none" isFlexible style={styles.texts}>
        <Row align="baseline">
          <Text variant="control" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.caption}>
            {caption}
          </Text>
        </Row>
        <Text selectable>{text}</Text>
        {children}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  rowWithAction: { marginRight: -spacing.sm },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  texts: { paddingVertical: 2 },
  name: { flexShrink: 1 },
  caption: { flexShrink: 0 },
});
