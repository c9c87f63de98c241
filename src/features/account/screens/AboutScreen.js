import { useTranslation } from 'react-i18next';
import { useGetContactQuery } from '../../../api';
import {
  CourtCover,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { useServices } from '../../../services';
import { openExternalUrl } from '../../events';

const CREDITS = [
  { name: 'cities', icon: 'city-variant-outline', url: 'https://www.geonames.org' },
  { name: 'maps', icon: 'map-outline', url: 'https://www.mapbox.com/about/maps' },
  { name: 'typeface', icon: 'format-font', url: 'https://github.com/Outfitio/Outfit-Fonts' },
  { name: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/library/mdi' },
];

function LinkRow({ url, ...rowProps }) {
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
      onPress={() => openExternalUrl(url)}
      {...rowProps}
    />
  );
}

export function AboutScreen() {
  const { t, i18n } = useTranslation('account');
  const { appVersion, publicUrl } = useServices();
  const email = useGetContactQuery().data?.email;
  const getPageUrl = (path) => `${publicUrl}${path}?lang=${i18n.language}`;

  return (
    <Screen title={t('about.title')}>
      <CourtCover surface="clay" hasBall>
        <Text variant="display" color="onCover">
          Volea
        </Text>
        <Text variant="bodyStrong" color="onCover">
          {t('about.version', { version: appVersion })}
        </Text>
      </CourtCover>
      <ListGroup>
        <LinkRow icon="file-document-outline" title={t('about.terms')} url={getPageUrl('/terms')} />
        <LinkRow
          icon="shield-lock-outline"
          title={t('about.privacy')}
          url={getPageUrl('/privacy')}
        />
        {email && (
          <LinkRow
            icon="email-outline"
            title={t('about.contact')}
            subtitle={email}
            url={`mailto:${email}`}
          />
        )}
      </ListGroup>
      <SectionLabel title={t('about.credits')} />
      <ListGroup>
        {CREDITS.map(({ name, icon, url }) => (
          <LinkRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`credits.${name}.title`)}
            subtitle={t(`credits.${name}.source`)}
            url={url}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
