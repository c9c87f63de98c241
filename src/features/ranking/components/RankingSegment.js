import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Column } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { spacing } from '../../../theme';
import { CityPrompt } from '../../profile';
import { RankingList } from './RankingList';

const SCOPES = ['all', 'level', 'radius'];

/** Fills a Screen with `isScrollable={false}`. */
export function RankingSegment() {
  const { t } = useTranslation('ranking');
  const hasLocation = useCurrentUser().lat !== null;
  const [scope, setScope] = useState(hasLocation ? 'radius' : 'all');

  return (
    <Column gap="none" isFlexible>
      <View style={styles.scopes}>
        <ChipRow role="radiogroup" aria-label={t('scopeLabel')}>
          {SCOPES.map((value) => (
            <Chip
              key={value}
              label={t(`scope.${value}`)}
              role="radio"
              isSelected={value === scope}
              onPress={() => setScope(value)}
            />
          ))}
        </ChipRow>
      </View>
      {scope === 'radius' && !hasLocation ? (
        <CityPrompt />
      ) : (
        <RankingList key={scope} scope={scope} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
