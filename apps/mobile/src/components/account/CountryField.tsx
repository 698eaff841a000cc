import { splitSearchWords } from '@traccia/domain/resorts';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getCountryName, listCountries } from '../../i18n/countries';
import { spacing } from '../../theme';
import { CardGroup, CardItem, ListRow, RadioRow, SearchField, Sheet, Text } from '../ui';

interface CountryListProps {
  selectedCode: string;
  onSelect(code: string): void;
}

function CountryList({ selectedCode, onSelect }: CountryListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(language), [language]);
  const searchText = splitSearchWords(query).join('');
  const selectedFirst = [
    ...countries.filter(({ code }) => code === selectedCode),
    ...countries.filter(({ code }) => code !== selectedCode),
  ];
  const matches = selectedFirst.filter(({ name }) =>
    splitSearchWords(name).join('').includes(searchText),
  );

  return (
    <View style={styles.list}>
      <SearchField placeholder={t('account.searchCountry')} value={query} onChangeText={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" align="center">
            {t('account.noCountry', { query })}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardItem index={index} itemCount={matches.length}>
            <RadioRow
              title={item.name}
              isSelected={item.code === selectedCode}
              onPress={() => onSelect(item.code)}
            />
          </CardItem>
        )}
      />
    </View>
  );
}

interface CountryFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

export function CountryField<Values extends FieldValues>({
  control,
  name,
}: CountryFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { field } = useController({ control, name });
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="label">{t('account.country')}</Text>
      <CardGroup>
        <ListRow
          title={getCountryName(field.value, language)}
          onPress={() => setIsListOpen(true)}
        />
      </CardGroup>
      <Text variant="secondary">{t('account.countryHint')}</Text>
      <Sheet
        isVisible={isListOpen}
        title={t('account.country')}
        isScrollable={false}
        onClose={() => setIsListOpen(false)}
      >
        <CountryList
          selectedCode={field.value}
          onSelect={(code) => {
            field.onChange(code);
            setIsListOpen(false);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  list: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
