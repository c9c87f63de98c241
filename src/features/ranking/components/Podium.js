import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, EmptyState, Icon, Row, Text, Touchable } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { createStyles } from '../../../theme';
import { getPlayerName } from '../../../utils';
import { formatEntryLabel } from '../formatEntryLabel';
import { useOpenPlayer } from '../useOpenPlayer';

// In display order: second, first, third.
const STEPS = [
  { entryIndex: 1, height: 74, avatarSize: 54 },
  { entryIndex: 0, height: 98, avatarSize: 66 },
  { entryIndex: 2, height: 62, avatarSize: 54 },
];

function StepBlock({ step, rank, caption }) {
  const styles = useStyles();
  const isTopStep = step.entryIndex === 0;
  const color = isTopStep ? 'onPrimary' : 'text';

  return (
    <View style={[styles.block, isTopStep && styles.topBlock, { minHeight: step.height }]}>
      <Text variant="headline" color={color}>
        {rank}
      </Text>
      <Text variant="smallStrong" color={color}>
        {caption}
      </Text>
    </View>
  );
}

function OccupiedStep({ step, entry }) {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  const openPlayer = useOpenPlayer();
  const isCurrentPlayer = useCurrentUser().id === entry.id;

  return (
    <Touchable
      aria-label={formatEntryLabel(entry)}
      onPress={() => openPlayer(entry.id)}
      style={styles.step}
    >
      {entry.rank === 1 && <Icon name="crown" size={24} color="accent" />}
      <Avatar player={entry} size={step.avatarSize} />
      <Text
        variant="control"
        color={isCurrentPlayer ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.name}
      >
        {isCurrentPlayer ? t('you') : getPlayerName(entry)}
      </Text>
      <StepBlock
        step={step}
        rank={entry.rank}
        caption={t('shortPoints', { points: entry.points })}
      />
    </Touchable>
  );
}

function EmptyStep({ step }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.step}>
      <View style={[styles.emptyAvatar, { width: step.avatarSize, height: step.avatarSize }]}>
        <Icon name="account-outline" size={24} color="textMuted" />
      </View>
      <StepBlock step={step} rank={step.entryIndex + 1} />
    </View>
  );
}

export function Podium({ entries }) {
  const { t } = useTranslation('ranking');
  const navigation = useNavigation();

  return (
    <>
      <Row align="flex-end">
        {STEPS.map((step) =>
          entries[step.entryIndex] ? (
            <OccupiedStep key={step.entryIndex} step={step} entry={entries[step.entryIndex]} />
          ) : (
            <EmptyStep key={step.entryIndex} step={step} />
          ),
        )}
      </Row>
      {entries.length === 0 && (
        <EmptyState
          icon="podium-gold"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('ScheduleMatch') }}
          isCompact
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '100%' },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.input,
    borderTopRightRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  topBlock: { backgroundColor: colors.primary },
  emptyAvatar: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
}));
