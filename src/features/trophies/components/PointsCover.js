import { useTranslation } from 'react-i18next';
import { CourtCover, Row, Tag, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';

const POINT_RULES = ['win', 'loss', 'higherLevel'];

export function PointsCover() {
  const { t } = useTranslation('trophies');
  const { points, surface } = useCurrentUser();

  return (
    <CourtCover surface={surface} hasBall>
      <Text variant="display" color="onCover">
        {t('common:points', { count: points })}
      </Text>
      <Row gap="xs" isWrapping>
        {POINT_RULES.map((rule) => (
          <Tag key={rule} label={t(`pointRules.${rule}`)} tone="cover" />
        ))}
      </Row>
    </CourtCover>
  );
}
