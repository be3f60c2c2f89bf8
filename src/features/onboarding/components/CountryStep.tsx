import type { Me } from '@core/api/account';
import { COUNTRY_NAMES } from '@core/countries';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Empty, Icon, SearchBox, Sheet, Text, TouchRow, useGutter } from '@/components';
import { useMeMutation } from '@/features/account';
import { api } from '@/integrations/api';
import { colors, radius, sizes, space } from '@/theme';

import { searchCountries } from '../country-search';
import { Step, StepButton, StepFailure } from './Step';

export function CountryStep(): ReactNode {
  const [code, setCode] = useState<string | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const save = useMeMutation(() => api.put<Me>('/me/country', { countryCode: code }));
  const name = code ? COUNTRY_NAMES[code] : 'Choose your country';
  return (
    <Step
      title="Where do you live?"
      lead="Your device does not say. Trading and deposits are not available in every region."
    >
      <TouchRow testID="country" onPress={() => setChoosing(true)} style={styles.select}>
        <Text color={code ? 'ink' : 'inkMuted'} style={styles.fill}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} color="inkMuted" />
      </TouchRow>
      <StepFailure error={save.error} />
      <StepButton disabled={!code} busy={save.isPending} onPress={() => save.mutate()} />
      <Sheet tall title="Your country" open={isChoosing} onClose={() => setChoosing(false)}>
        <CountryList
          onChoose={(chosen) => {
            setCode(chosen);
            setChoosing(false);
          }}
        />
      </Sheet>
    </Step>
  );
}

function CountryList({ onChoose }: { readonly onChoose: (code: string) => void }): ReactNode {
  const [query, setQuery] = useState('');
  const inset = { paddingHorizontal: useGutter() };
  return (
    <>
      <View style={[styles.search, inset]}>
        <SearchBox label="Search countries" value={query} onChangeText={setQuery} testID="country-search" />
      </View>
      <BottomSheetFlatList
        data={searchCountries(query)}
        keyExtractor={(code: string) => code}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Empty icon="earth" title="No such country" message="Try its name in English." />}
        renderItem={({ item: code }: { item: string }) => (
          <TouchRow onPress={() => onChoose(code)} style={[styles.row, inset]}>
            <Text>{COUNTRY_NAMES[code]}</Text>
          </TouchRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.cardLine,
    borderRadius: radius.md,
    backgroundColor: colors.cardField,
  },
  search: { paddingBottom: space.xs },
  row: { minHeight: sizes.touch, justifyContent: 'center' },
});
