import { MAX_QUERY_LENGTH } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import type { Search } from './useSearch';

interface SearchFieldProps {
  search: Search;
  placeholder?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  search,
  placeholder,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('search.label')}
      isLabelHidden
      placeholder={placeholder ?? t('search.label')}
      icon="search"
      value={search.query}
      onChangeText={search.setQuery}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      trailing={
        search.query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('search.clear')}
            variant="plain"
            color="textSubtle"
            onPress={() => search.setQuery('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -12 },
});
