import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PagedQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import { spacing } from "../../theme";
import { Column, IconButton, Row, SearchInput, type SearchInputProps } from "../ui";
import { usePageStyles } from "./Page";
import { EmptyState, QueryView, type EmptyStateProps } from "./States";

interface ListPageProps<Item> {
  /** A paged query, or a plain query of a whole list. */
  query: Pick<PagedQuery<Item>, "data" | "error"> &
    Partial<Pick<PagedQuery<Item>, "hasNextPage" | "fetchNextPage">> & { refetch: () => unknown };
  renderItem: (item: Item) => ReactElement;
  getKey: (item: Item) => string;
  search?: SearchInputProps;
  /** The round button beside the search field, and the action of the empty state. */
  addAction?: EmptyStateProps["action"];
  /** One or more `ChipRow`s. */
  filters?: ReactNode;
  /** Set while a search or filter is in effect; an empty list then means "no match". */
  onClearFilters?: (() => void) | false;
  /** The list scrolls to its top whenever this changes. */
  filterKey?: string;
  emptyState: Pick<EmptyStateProps, "title" | "message">;
  header?: ReactElement;
  footer?: ReactElement;
}

/** The body of a list screen: search, filters and a virtualized list with pull to refresh. */
export function ListPage<Item>({
  query,
  renderItem,
  getKey,
  search,
  addAction,
  filters,
  onClearFilters,
  filterKey,
  emptyState,
  header,
  footer,
}: ListPageProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { column } = usePageStyles();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [filterKey]);
  const cellStyle = [column, { paddingBottom: spacing.sm }];

  const emptyView = onClearFilters ? (
    <EmptyState
      illustration="no_match"
      title={t("common.noMatch")}
      message={t("common.noMatchHint")}
      action={{ label: t("common.clearFilters"), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState {...emptyState} action={addAction} />
  );

  return (
    <>
      <Column gap="xs" style={[column, { paddingTop: spacing.md, paddingBottom: spacing.sm }]}>
        {(search || addAction) && (
          <Row justify="flex-end">
            {search && (
              <Column isFlexible>
                <SearchInput {...search} />
              </Column>
            )}
            {addAction && <IconButton icon="add" isFilled {...addAction} />}
          </Row>
        )}
        {!!filters && <View>{filters}</View>}
      </Column>
      <QueryView query={query}>
        {(items) => (
          <FlashList
            {...refresh}
            ref={listRef}
            data={items}
            renderItem={({ item }) => <View style={cellStyle}>{renderItem(item)}</View>}
            keyExtractor={getKey}
            onEndReached={() => query.hasNextPage && void query.fetchNextPage?.({ cancelRefetch: false })}
            // Keeping the visible row in place would hide a new first row, and the top of a newly filtered list.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListHeaderComponent={header && <View style={cellStyle}>{header}</View>}
            ListEmptyComponent={emptyView}
            ListFooterComponent={<View style={[column, { paddingBottom: insets.bottom + spacing.lg }]}>{footer}</View>}
          />
        )}
      </QueryView>
    </>
  );
}
