import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { selectTone } from '@/components/ui/Avatar';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { CatalogueCharacter } from '@/domain/characters';
import { useTheme } from '@/hooks/useTheme';

export function CharacterPortrait({
  character: { id, portraitUrl },
}: {
  character: CatalogueCharacter;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      source={portraitUrl}
      alt=""
      recyclingKey={id}
      transition={DURATIONS_MS.press}
      cachePolicy="memory-disk"
      style={[styles.portrait, { backgroundColor: colors[`${selectTone(id)}Tint`] }]}
    />
  );
}

interface CharacterFaceProps {
  character: CatalogueCharacter;
  width: DimensionValue;
  onSelect: (name: string) => void;
}

export function CharacterFace({ character, width, onSelect }: CharacterFaceProps): ReactElement {
  return (
    <Pressable
      aria-label={`${character.id}, ${character.world}`}
      onPress={() => onSelect(character.id)}
      style={[styles.face, { width }]}
    >
      <CharacterPortrait character={character} />
      <Text
        variant="caption"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
      >
        {character.id}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.xs, padding: SPACING.xs },
  portrait: { width: '100%', aspectRatio: 1, borderRadius: RADII.full },
});
