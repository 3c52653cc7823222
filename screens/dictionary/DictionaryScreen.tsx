import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { Field, VERBATIM } from '@/components/core/Field';
import { Frame } from '@/components/core/Frame';
import { GradientHeader } from '@/components/core/GradientHeader';
import { IconButton } from '@/components/core/IconButton';
import { List } from '@/components/core/List';
import { Segments } from '@/components/core/Segments';
import { CategoryFilter, type CategoryScope } from '@/components/dictionary/CategoryFilter';
import { EntryCard } from '@/components/dictionary/EntryCard';
import { usePagination } from '@/components/dictionary/usePagination';
import { useStart } from '@/components/play/useStart';
import { searchIndex, type Entry, type IndexRow } from '@/engine/search';
import { WORDS_TO_REVIEW } from '@/engine/training';
import { reviewPlan } from '@/store/plans';
import { SHELVES, useShelf, type Shelf } from '@/store/shelves';
import { space } from '@/theme';

const renderEntry = ({ item }: { item: Entry }) => <EntryCard entry={item} />;

function ReviewButton({ saved }: { saved: IndexRow[] }) {
  const t = useT();
  const start = useStart();
  const lacking = WORDS_TO_REVIEW - saved.filter(({ entry }) => entry.status === 'open').length;
  return (
    <Button
      icon="repeat"
      label={lacking > 0 ? t('dictionary.lacking', { count: lacking }) : t('mode.review')}
      disabled={lacking > 0}
      onPress={() => start(reviewPlan())}
    />
  );
}

export function DictionaryScreen() {
  const t = useT();
  const [shelf, setShelf] = useState<Shelf>('saved');
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<CategoryScope>('all');
  const index = useShelf(shelf);
  const entries = searchIndex(index, query).filter(
    ({ categoryId }) => scope === 'all' || categoryId === scope,
  );

  const { loadedItems, loadMore } = usePagination(entries, `${shelf}/${scope}/${query}`);

  const header = (
    <>
      <GradientHeader
        title={t('tabs.Dictionary')}
        subtitle={t('common.words', { count: entries.length })}
        icon="book-outline"
      >
        <Field
          {...VERBATIM}
          hideLabel
          icon="search"
          label={t('dictionary.search')}
          placeholder={t('dictionary.searchHint')}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle"
                color="muted"
                label={t('dictionary.clear')}
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </GradientHeader>
      <View style={styles.controls}>
        <Segments
          label={t('dictionary.shelves')}
          choices={SHELVES}
          nameOf={(choice) => t(`dictionary.${choice}`)}
          value={shelf}
          onChange={setShelf}
        />
        {index.length > 0 && <CategoryFilter value={scope} onChange={setScope} />}
        {shelf === 'saved' && <ReviewButton saved={index} />}
      </View>
    </>
  );
  const topic = index.length === 0 ? 'empty' : 'noMatch';
  const nothing = (
    <View style={styles.controls}>
      <EmptyState
        icon={index.length === 0 ? 'star' : 'search'}
        title={t(`dictionary.${topic}`)}
        hint={t(`dictionary.${topic}Hint`)}
      >
        {shelf === 'saved' && (
          <Button look="outline" label={t('dictionary.browse')} onPress={() => setShelf('all')} />
        )}
      </EmptyState>
    </View>
  );

  return (
    <Frame cap="deep" holdsList>
      <List
        data={loadedItems}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListEmptyComponent={nothing}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.md, padding: space.gutter } });
