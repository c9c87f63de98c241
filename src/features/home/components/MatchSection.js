import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components';
import { spacing } from '../../../theme';

const CARD_GAP = spacing.sm;
const VISIBLE_NEXT_CARD_WIDTH = spacing.xl;

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.screen },
  cards: { gap: CARD_GAP, paddingHorizontal: spacing.screen },
});

function MatchCarousel({ matches, MatchComponent }) {
  const [carouselWidth, setCarouselWidth] = useState(0);
  const cardWidth = carouselWidth - spacing.screen - CARD_GAP - VISIBLE_NEXT_CARD_WIDTH;

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen measures 0 wide, which would reset the scroll position.
    if (layout.width > 0) {
      setCarouselWidth(layout.width);
    }
  }

  return (
    <View testID="match-carousel" style={styles.carousel} onLayout={handleLayout}>
      {carouselWidth > 0 && (
        <ScrollView
          horizontal
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        >
          {matches.map((match) => (
            <View key={match.id} style={{ width: cardWidth }}>
              <MatchComponent match={match} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

/** One full-width card, or several that scroll sideways. Renders nothing with no matches. */
export function MatchSection({ title, matches, MatchComponent, onSeeAll }) {
  const { t } = useTranslation('common');
  if (matches.length === 0) {
    return null;
  }
  const [firstMatch] = matches;
  const hasSeveralMatches = matches.length > 1;

  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={hasSeveralMatches && t('actions.seeAll')}
        onAction={onSeeAll}
      />
      {hasSeveralMatches ? (
        <MatchCarousel matches={matches} MatchComponent={MatchComponent} />
      ) : (
        <MatchComponent key={firstMatch.id} match={firstMatch} />
      )}
    </>
  );
}
