import { useTranslation } from 'react-i18next';

import { useGetMemberQuery, useRemoveMemberMutation } from '../../../api';
import {
  Avatar,
  Column,
  ConfirmedButton,
  ListGroup,
  ListRow,
  QueryState,
  Row,
  Screen,
  showSuccessToast,
  Skeleton,
  Tag,
  Text,
} from '../../../components';
import { createStyles } from '../../../theme';
import { formatDate, getPlayerName, useDisclosure } from '../../../utils';
import { MemberNumberSheet } from '../components/MemberNumberSheet';
import { formatLevelAndCity } from '../memberText';

export function MemberDetailScreen({ route, navigation }) {
  const { clubId, userId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation('members');
  const numberSheet = useDisclosure();
  const memberQuery = useGetMemberQuery({ id: clubId, userId });
  const [removeMember] = useRemoveMemberMutation();
  const name = memberQuery.currentData?.displayName;

  async function removeFromClub() {
    await removeMember({ id: clubId, userId }).unwrap();
    showSuccessToast(t('remove.done', { name }));
    navigation.goBack();
  }

  return (
    <Screen title={t('detail.title')} onRefresh={memberQuery.refetch}>
      <QueryState query={memberQuery} skeleton={<Skeleton shape="detail" />}>
        {(member) => (
          <>
            <Column gap="xs" style={styles.summary}>
              <Avatar player={member} size={88} style={styles.avatar} />
              <Text role="heading" variant="headline" align="center">
                {name}
              </Text>
              <Row justify="center" isWrapping>
                {member.isAdmin && <Tag tone="accent" label={t('clubs:role.admin')} />}
                <Text color="textMuted">{formatLevelAndCity(member)}</Text>
              </Row>
            </Column>
            <ListGroup>
              <ListRow
                icon="pound"
                title={t('detail.number')}
                subtitle={member.memberNumber ?? t('detail.noNumber')}
                onPress={numberSheet.open}
              />
              {Boolean(member.listedName) && (
                <ListRow
                  icon="file-table-outline"
                  title={t('detail.listedName')}
                  subtitle={member.listedName}
                />
              )}
              <ListRow
                icon="account-check"
                title={
                  member.addedBy
                    ? t('detail.addedBy', { name: getPlayerName(member.addedBy) })
                    : t('detail.addedByOperator')
                }
                subtitle={formatDate(member.addedAt)}
              />
              <ListRow
                icon="tennis"
                title={t('detail.viewProfile')}
                onPress={() => navigation.navigate('PlayerProfile', { playerId: userId })}
              />
            </ListGroup>
            {member.isAdmin ? (
              <Text variant="caption" color="textMuted" align="center">
                {t('clubs:errors.MEMBER_IS_ADMIN')}
              </Text>
            ) : (
              <ConfirmedButton
                label={t('remove.action')}
                variant="dangerText"
                confirmation={{ title: t('remove.title', { name }), message: t('remove.message') }}
                onConfirm={removeFromClub}
              />
            )}
            <MemberNumberSheet
              isOpen={numberSheet.isOpen}
              onClose={numberSheet.close}
              clubId={clubId}
              member={member}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { paddingVertical: spacing.md },
  avatar: { alignSelf: 'center', marginBottom: spacing.sm },
}));
