import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme';
import { useDebouncedValue } from '../../utils';
import { IconButton } from '../controls/IconButton';
import { Input } from './Input';

const MAX_SEARCH_LENGTH = 120;

/** Keeps the typed text in its own state, so the parent renders only once typing pauses. */
export function SearchField({ label, onSearch, ...inputProps }) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    emitSearch(searchText);
  }, [searchText]);

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('fields.clearSearch')}
            variant="plain"
            onPress={() => setText('')}
            style={styles.clearButton}
          />
        )
      }
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  clearButton: { marginRight: -spacing.md },
}));
