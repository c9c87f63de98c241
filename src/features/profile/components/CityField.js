import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../../api';
import { Banner, Column, FormField, Icon, Input, Row, Text, useField } from '../../../components';
import { useDebouncedValue } from '../../../utils';
import { MAX_CITY_LENGTH } from '../profileForm';
import { useCitySuggestions } from '../useCitySuggestions';
import { CitySuggestions } from './CitySuggestions';

const MAX_SUGGESTION_COUNT = 4;

/** The value is `{ text, city }`, where `city` is the chosen suggestion or null. */
export function CityField({ control, name, label, hint }) {
  const { t } = useTranslation('profile');
  const { field, error } = useField({
    control,
    name,
    messageValues: { maxLength: MAX_CITY_LENGTH },
  });
  const { text, city: chosenCity } = field.value;
  const searchText = useDebouncedValue(text.trim());
  const suggestionsQuery = useCitySuggestions(chosenCity ? '' : searchText);

  // `data` outlives a change of text, which keeps the list steady while the next one loads.
  const hasResults = !suggestionsQuery.isUninitialized && !suggestionsQuery.isError;
  const suggestions = hasResults ? suggestionsQuery.data?.items : undefined;
  const resolvedCity = chosenCity ?? suggestions?.find((city) => city.isExactMatch);

  const { onChange } = field;
  const handleSelect = useCallback(
    (city) => {
      Keyboard.dismiss();
      onChange({ text: city.name, city });
    },
    [onChange],
  );

  return (
    <Column gap="sm">
      <FormField label={label} hint={resolvedCity || suggestions ? null : hint} error={error}>
        <Input
          ref={field.ref}
          aria-label={label}
          icon="map-marker-outline"
          placeholder={t('city.placeholder')}
          value={text}
          onChangeText={(newText) => onChange({ text: newText, city: null })}
          onBlur={field.onBlur}
          isInvalid={Boolean(error)}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="addressCity"
          enterKeyHint="done"
        />
      </FormField>
      {resolvedCity && (
        <Row gap="xs" aria-live="polite">
          <Icon name="check-circle" size={16} color="success" />
          <Text variant="captionStrong" color="success" isFlexible>
            {resolvedCity.name}, {resolvedCity.country}
          </Text>
        </Row>
      )}
      {suggestions?.length > 0 && (
        <CitySuggestions
          cities={suggestions}
          maxCount={MAX_SUGGESTION_COUNT}
          onSelect={handleSelect}
        />
      )}
      {suggestions?.length === 0 && (
        <Banner
          tone="warning"
          title={t('city.noSuggestions')}
          message={t('city.chooseLargerTown')}
        />
      )}
      {suggestionsQuery.isError && (
        <Banner
          tone="error"
          message={getErrorMessage(suggestionsQuery.error)}
          actionLabel={t('common:actions.retry')}
          onAction={suggestionsQuery.refetch}
        />
      )}
    </Column>
  );
}
