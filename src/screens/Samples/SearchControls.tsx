import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FileDown from 'lucide-react-native/icons/file-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { ChoiceChips } from '@/components/ChoiceChips';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Fill, Row } from '@/components/layout';
import type { ChoiceOption } from '@/components/SegmentedControl';
import { TextBox } from '@/components/TextBox';
import { Touchable } from '@/components/Touchable';
import type { SampleFilter } from '@/domain/sample/search';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import type { SampleSearch } from './useSampleSearch';

const FILTER_OPTIONS: ChoiceOption<SampleFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'incomplete', label: 'Incomplete' },
  { value: 'repeat', label: 'Repeat' },
  { value: 'unchecked', label: 'Unchecked' },
];

type SearchControlsProps = { search: SampleSearch; onExport: () => void };

const styles = StyleSheet.create({
  row: { columnGap: 6 },
  clearButton: { padding: 14, marginHorizontal: -14 },
});

export const SearchControls = ({
  search,
  onExport,
}: SearchControlsProps): ReactNode => {
  const { isNarrow } = useBreakpoints();
  const [showsFilters, setShowsFilters] = useState(false);

  const toggleFilters = (): void => {
    setShowsFilters(!showsFilters);
    search.setFilter('all');
  };

  return (
    <View>
      <Row style={styles.row}>
        <Fill>
          <TextBox
            role="searchbox"
            aria-label="Search by name or test"
            placeholder={isNarrow ? 'Search' : 'Search by name or test'}
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={search.query}
            onChangeText={search.setQuery}
            leading={<Icon glyph={Search} color="textTertiary" size={18} />}
            trailing={
              search.query !== '' && (
                <Touchable
                  aria-label="Clear search"
                  onPress={() => search.setQuery('')}
                  style={styles.clearButton}
                >
                  <Icon glyph={X} color="textSecondary" size={18} />
                </Touchable>
              )
            }
          />
        </Fill>
        <IconButton
          label="Filter"
          icon={ListFilter}
          aria-expanded={showsFilters}
          isActive={showsFilters}
          onPress={toggleFilters}
        />
        <IconButton
          label="Export"
          icon={FileDown}
          disabled={search.sections.length === 0}
          onPress={onExport}
        />
      </Row>
      {showsFilters && (
        <ChoiceChips
          label="Show"
          options={FILTER_OPTIONS}
          value={search.filter}
          onChange={search.setFilter}
        />
      )}
    </View>
  );
};
