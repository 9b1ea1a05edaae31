import { data as currencies } from "currency-codes";
import { useState } from "react";
import {
  ContentList,
  EmptyState,
  OptionCard,
  ScreenFrame,
  TextField,
} from "../../components";
import { normalizeSearchText } from "../../domain/text";

const listMatchingCurrencies = (searchText, selectedCode) => {
  const query = normalizeSearchText(searchText.trim());
  return currencies
    .filter(({ code, currency, countries }) =>
      normalizeSearchText([code, currency, ...countries].join(" ")).includes(
        query,
      ),
    )
    .sort(
      (first, second) =>
        (second.code === selectedCode) - (first.code === selectedCode),
    );
};

const CurrencyScreen = ({ navigation, route }) => {
  const [searchText, setSearchText] = useState("");
  const selectedCode = route.params.currency;

  return (
    <ScreenFrame title="Currency">
      <ContentList
        data={listMatchingCurrencies(searchText, selectedCode)}
        keyExtractor={({ code }) => code}
        ListHeaderComponent={
          <TextField
            isLabelHidden
            label="Search currencies"
            placeholder="Currency or country"
            icon="search"
            autoCorrect={false}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No currency found"
            message="Try a country, or a code like EUR."
            actionLabel="Clear search"
            onAction={() => setSearchText("")}
          />
        }
        renderItem={({ item: { code, currency } }) => (
          <OptionCard
            title={currency}
            value={code}
            isSelected={code === selectedCode}
            onPress={() => navigation.popTo("UsualSpend", { currency: code })}
          />
        )}
      />
    </ScreenFrame>
  );
};

export default CurrencyScreen;
