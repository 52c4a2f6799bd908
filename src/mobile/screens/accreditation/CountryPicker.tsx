import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { HeaderIconButton } from '../../components/ScreenHeader';
import { SearchField } from '../../components/TextField';
import { type Country, createCountrySearch } from '../../services/accounts/countries';
import { SPACING, useTheme } from '../../theme/theme';

interface CountryPickerProps {
  selectedCode: string;
  onSelect(code: string): void;
  onClose(): void;
}

/** Fills the screen, so that the matches stay visible above the keyboard. */
export function CountryPicker({ selectedCode, onSelect, onClose }: CountryPickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const listRef = useRef<FlatList<Country>>(null);
  const searchCountries = useMemo(() => createCountrySearch(i18n.language), [i18n.language]);
  const countries = useMemo(() => searchCountries(query), [query, searchCountries]);
  const title = t('accreditation.country.label');

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen
        title={title}
        isScrollable={false}
        actions={<HeaderIconButton icon={X} label={t('common.close')} onPress={onClose} />}
      >
        <View style={styles.search}>
          <SearchField
            label={t('accreditation.country.search')}
            value={query}
            onChangeText={changeQuery}
          />
        </View>
        <FlatList
          ref={listRef}
          data={countries}
          keyExtractor={country => country.code}
          renderItem={({ item: { code, name }, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === countries.length - 1}>
              <ListRow
                role="radio"
                aria-checked={code === selectedCode}
                title={name}
                trailing={
                  code === selectedCode && (
                    <Icon glyph={CircleCheck} color={colors.text.link} size={24} />
                  )
                }
                onPress={() => onSelect(code)}
              />
            </CardSegment>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('accreditation.country.noMatchTitle')}
              hint={t('accreditation.country.noMatchHint')}
            />
          }
          keyboardShouldPersistTaps="handled"
          initialNumToRender={20}
          contentContainerStyle={styles.list}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
