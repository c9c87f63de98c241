import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row } from './Row';

export function TabHeader({ title, right }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="display" numberOfLines={1}>
        {title}
      </Text>
      <Row justify="flex-end" isFlexible>
        {right}
      </Row>
    </Row>
  );
}

export function PushedHeader({ title, right, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('actions.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text
        role={title ? 'heading' : undefined}
        variant="title"
        align="center"
        numberOfLines={2}
        isFlexible
      >
        {title}
      </Text>
      <Row justify="flex-end" style={styles.right}>
        {right}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.screen },
  right: { minWidth: sizes.touchTarget },
}));
