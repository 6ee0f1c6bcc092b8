import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { normalizeSearchText } from "../../database/search";
import { useCacheQuery } from "../../hooks/useQueries";
import {
  listRecordOptions,
  listSelectedLabels,
  MAX_OPTION_COUNT,
  type Option,
  type RecordSource,
} from "../../services/options";
import { QueryView } from "../layout";
import { Button, Checkbox, Column, ListRow, SearchInput, Sheet, Text } from "../ui";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** Fixed options, or the cached records to choose from. */
export type OptionSource = Option[] | RecordSource;

/** Returns the labels of `values`, joined for display. */
export function useSelectionText(source: OptionSource, values: string[]): string | undefined {
  const collection = Array.isArray(source) ? null : source.collection;
  const query = useCacheQuery(["listSelectedLabels", collection, collection && values], async (context) =>
    collection ? listSelectedLabels(context, collection, values) : [],
  );
  const labels = Array.isArray(source)
    ? source.filter((option) => values.includes(option.value)).map((option) => option.label)
    : query.data;
  return labels?.join(", ");
}

interface OptionListProps {
  source: OptionSource;
  selectedValues: string[];
  isMultiple?: boolean;
  /** With `isMultiple`, it is called with a selected value to deselect it. */
  onSelect: (value: string) => void;
}

function isSearchable(source: OptionSource): boolean {
  return !Array.isArray(source) || source.length > MAX_OPTIONS_WITHOUT_SEARCH;
}

function OptionList({ source, selectedValues, isMultiple, onSelect }: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const recordSource = Array.isArray(source) ? null : source;
  const query = useCacheQuery(["listRecordOptions", recordSource, search], async (context) =>
    recordSource ? listRecordOptions(context, recordSource, search) : [],
  );

  function renderOptions(options: Option[]): ReactElement {
    return (
      <View>
        {options.map(({ value, label, description }) => {
          const isSelected = selectedValues.includes(value);
          return isMultiple ? (
            <Checkbox
              key={value}
              label={label}
              description={description}
              isChecked={isSelected}
              onChange={() => onSelect(value)}
            />
          ) : (
            <ListRow
              key={value}
              title={label}
              description={description}
              hasChevron={false}
              isSelected={isSelected}
              onPress={() => onSelect(value)}
            />
          );
        })}
        {options.length === 0 && (
          <Text color="textSecondary">{t(search === "" ? "common.noOptions" : "common.noMatch")}</Text>
        )}
        {options.length === MAX_OPTION_COUNT && <Text color="textSecondary">{t("common.searchForMore")}</Text>}
      </View>
    );
  }

  const matchesSearch = (option: Option): boolean =>
    normalizeSearchText(`${option.label} ${option.description ?? ""}`).includes(normalizeSearchText(search.trim()));
  return (
    <Column gap="sm">
      {isSearchable(source) && <SearchInput value={search} onChangeText={setSearch} />}
      {Array.isArray(source) ? (
        renderOptions(source.filter(matchesSearch).slice(0, MAX_OPTION_COUNT))
      ) : (
        <QueryView query={query}>{renderOptions}</QueryView>
      )}
    </Column>
  );
}

/** A single choice closes the sheet; a multiple one stays open until Done. */
export function OptionSheet({
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionListProps & { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function selectOption(value: string): void {
    onSelect(value);
    if (!listProps.isMultiple) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall={isSearchable(listProps.source)}
      footer={listProps.isMultiple && <Button label={t("common.done")} onPress={onClose} />}
    >
      <OptionList {...listProps} onSelect={selectOption} />
    </Sheet>
  );
}
