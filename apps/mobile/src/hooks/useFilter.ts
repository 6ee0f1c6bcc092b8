import { useState } from "react";

interface FilterState<Filter> {
  filter: Filter;
  updateFilter: (changes: Partial<Filter>) => void;
  /** Spread these into `ListPage`. */
  listProps: {
    search: { value: string; onChangeText: (text: string) => void };
    onClearFilters: (() => void) | false;
    filterKey: string;
  };
}

/** The search and filters of a list. Every field is optional, and `presetFilter` comes from the route's parameters. */
export function useFilter<Filter extends { search?: string }>(presetFilter: Filter | undefined): FilterState<Filter> {
  const emptyFilter = {} as Filter;
  const [filter, setFilter] = useState(presetFilter ?? emptyFilter);
  return {
    filter,
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
    listProps: {
      search: { value: filter.search ?? "", onChangeText: (search) => setFilter({ ...filter, search }) },
      onClearFilters: Object.values(filter).some(Boolean) && (() => setFilter(emptyFilter)),
      filterKey: JSON.stringify(filter),
    },
  };
}
