import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ImportEntryRow } from '../components/gpx/ImportEntryRow';
import { ImportProgressCard } from '../components/gpx/ImportProgressCard';
import {
  BottomBar,
  Button,
  CardItem,
  EmptyState,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '../components/ui';
import { useGpxImport } from '../hooks/gpx/useGpxImport';
import { useContentStyle } from '../hooks/useContentStyle';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function ImportGpxScreen({ navigation }: RootScreenProps<'ImportGpx'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { entries, progress, isBusy, chooseFiles } = useGpxImport();
  const importedDates = new Set(
    entries.flatMap((entry) => (entry.status === 'imported' ? entry.localDate : [])),
  );

  if (entries.length === 0 && !progress) {
    return (
      <Screen>
        <StackHeader title={t('gpx.title')} />
        <ScrollContent>
          <EmptyState
            icon="download-outline"
            title={t('gpx.introTitle')}
            message={t('gpx.introMessage')}
            action={{ label: t('gpx.choose'), onPress: chooseFiles, isLoading: isBusy }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const header = progress ? (
    <ImportProgressCard progress={progress} />
  ) : (
    <View role="status" aria-live="polite">
      <Text variant="heading">
        {importedDates.size > 0
          ? t('gpx.added', { count: importedDates.size })
          : t('gpx.nothingAdded')}
      </Text>
      {importedDates.size > 0 && <Text variant="secondary">{t('gpx.noPins')}</Text>}
    </View>
  );
  return (
    <Screen>
      <StackHeader title={t('gpx.title')} />
      <FlatList
        tabIndex={0}
        data={entries}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item, index }) => (
          <CardItem index={index} itemCount={entries.length}>
            <ImportEntryRow
              entry={item}
              onOpenDay={(localDate) => navigation.navigate('DayDetail', { localDate })}
            />
          </CardItem>
        )}
      />
      <BottomBar>
        <Button
          variant="secondary"
          label={t('gpx.chooseMore')}
          isDisabled={isBusy}
          onPress={chooseFiles}
          style={styles.button}
        />
        <Button
          label={t('gpx.done')}
          isDisabled={isBusy}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md }, button: { flex: 1 } });
