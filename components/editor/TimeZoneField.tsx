import GlobeIcon from 'lucide-react-native/icons/globe';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '@/components/ui/CheckMark';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Message } from '@/components/ui/Message';
import { Pressable } from '@/components/ui/Pressable';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER, SPACING } from '@/constants/layout';
import { filterBySearchText } from '@/domain/searchText';
import { getTimeZoneLabel, listTimeZoneOptions, type TimeZoneOption } from '@/domain/timeZones';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

interface TimeZoneFieldProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

/** Puts the selected zone first, and the zones of the phone's region after it. */
function rankZones(selectedId: string, region: string | null): TimeZoneOption[] {
  const zones = listTimeZoneOptions();
  return [
    ...new Set([
      ...zones.filter(({ id }) => id === selectedId),
      ...zones.filter(({ countryCode }) => countryCode === region),
      ...zones,
    ]),
  ];
}

function TimeZoneList({ timeZone, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { region } = useDeviceLocale();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const zones = useMemo(() => rankZones(timeZone, region), [timeZone, region]);

  function renderZone({ item: zone }: { item: TimeZoneOption }): ReactElement {
    const places = [...zone.cities.slice(0, 2), zone.countryName].join(', ');
    const isSelected = zone.id === timeZone;
    return (
      <Pressable
        role="radio"
        aria-label={`${zone.label}, ${places}`}
        aria-checked={isSelected}
        shrinksOnPress={false}
        onPress={() => onChange(zone.id)}
      >
        <ListRow
          title={zone.label}
          subtitle={places}
          trailing={isSelected && <CheckMark isChecked />}
        />
      </Pressable>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('timeZone.search')} value={query} onChangeText={setQuery} />
      </View>
      <List
        data={filterBySearchText(zones, query)}
        renderItem={renderZone}
        scrollResetKey={query}
        horizontalInset={2}
        bottomInset={bottomInset}
        ListEmptyComponent={
          <Message
            icon={GlobeIcon}
            title={t('timeZone.noResults')}
            message={t('timeZone.noResultsHint')}
          />
        }
      />
    </>
  );
}

export function TimeZoneField({ timeZone, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isOpen, setIsOpen] = useState(false);

  function selectZone(selectedZone: string): void {
    setIsOpen(false);
    onChange(selectedZone);
  }

  return (
    <>
      <SelectField
        label={t('timeZone.label')}
        icon={GlobeIcon}
        displayValue={getTimeZoneLabel(timeZone)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('timeZone.label')} isFullHeight onClose={() => setIsOpen(false)}>
          <TimeZoneList timeZone={timeZone} onChange={selectZone} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
