import { useInvalidatePaths, usePaginatedQuery } from '../../../api';
import { TabScreen } from '../../../components';
import { spacing } from '../../../theme';
import { CampaignList } from '../cards/CampaignList';
import { listActiveFilters, toQueryParameters } from './filters';
import { NoResults } from './NoResults';
import { OnYourRoute } from './OnYourRoute';
import { ResultsHeader } from './ResultsHeader';
import { SearchBar } from './SearchBar';
import { useSearchStore } from './searchStore';

function Results({ parameters, isFiltered }) {
  const query = usePaginatedQuery('/campaigns', { query: parameters });
  const invalidatePaths = useInvalidatePaths();

  const header = query.items.length > 0 && (
    <>
      {!isFiltered && <OnYourRoute />}
      <ResultsHeader />
    </>
  );
  return (
    <CampaignList
      query={query}
      header={header}
      gap={spacing.lg}
      empty={<NoResults isFiltered={isFiltered} didYouMean={query.data?.pages[0].didYouMean} />}
      onRefresh={() => invalidatePaths('/campaigns')}
    />
  );
}

export function DiscoverScreen() {
  const isRestored = useSearchStore((state) => state.isRestored);
  const filters = useSearchStore((state) => state.filters);
  const sort = useSearchStore((state) => state.sort);
  const parameters = { ...toQueryParameters(filters), sort };
  return (
    <TabScreen title="Discover">
      <SearchBar />
      {/* The key starts each search at the top of its own list. */}
      {isRestored && (
        <Results
          key={JSON.stringify(parameters)}
          parameters={parameters}
          isFiltered={listActiveFilters(filters).length > 0}
        />
      )}
    </TabScreen>
  );
}
