import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CharacterFace } from '@/components/designs/CharacterFace';
import { List } from '@/components/ui/List';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Surface } from '@/components/ui/Surface';
import { RADII, SPACING } from '@/constants/layout';
import { listCharacters } from '@/domain/characters';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDesigns } from '@/hooks/useDesigns';

export function CharactersScreen({
  navigation,
  route,
}: MainScreenProps<'Characters'>): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const characters = listCharacters(useDesigns().data ?? [], route.params.kind);
  const bottomInset = useBottomInset();
  const worlds = [...new Set(characters.map(({ world }) => world))].map((id) => ({ id }));

  return (
    <Screen>
      <ScreenHeader
        title={t('characters.title')}
        subtitle={t('characters.hint')}
        onExit={() => navigation.goBack()}
      />
      <List
        data={worlds}
        initialNumToRender={3}
        bottomInset={bottomInset}
        ListEmptyComponent={
          <Message
            icon={WifiOffIcon}
            tone="warning"
            {...t('common:problems.offline', { returnObjects: true })}
          />
        }
        renderItem={({ item }) => (
          <View>
            <SectionHeader title={item.id} />
            <Surface style={styles.faces}>
              {characters
                .filter(({ world }) => world === item.id)
                .map((character) => (
                  <CharacterFace
                    key={character.id}
                    character={character}
                    width="25%"
                    onSelect={(name) => navigation.navigate('Character', { ...route.params, name })}
                  />
                ))}
            </Surface>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  faces: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.lg,
  },
});
