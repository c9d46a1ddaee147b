import XIcon from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Carousel } from '@/components/ui/Carousel';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import {
  formatContactAddress,
  type ContactAddress,
  type SearchableContact,
} from '@/domain/contacts';
import { getFirstName } from '@/domain/personNames';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

export interface ContactSelection {
  contact: SearchableContact;
  address: ContactAddress;
}

interface SelectionChipsProps {
  selections: ContactSelection[];
  onRemove: (contact: SearchableContact) => void;
}

/** It keeps its height while empty, so that the first selection does not move the list. */
export function SelectionChips({ selections, onRemove }: SelectionChipsProps): ReactElement {
  const { t } = useTranslation('contacts');
  const { region } = useDeviceLocale();
  const carousel = useRef<ScrollView>(null);

  return (
    <Carousel
      ref={carousel}
      onContentSizeChange={() => carousel.current?.scrollToEnd()}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {selections.length === 0 && (
        <Text variant="footnote" color="textMuted">
          {t('selectionHint')}
        </Text>
      )}
      {selections.map(({ contact, address }) => {
        const formattedAddress = formatContactAddress(address, region);
        return (
          <Pressable
            key={contact.id}
            aria-label={t('deselect', { name: contact.name || formattedAddress })}
            onPress={() => onRemove(contact)}
            style={styles.target}
          >
            <Surface style={styles.chip}>
              <Avatar name={contact.name} size={26} />
              <Text variant="label" weight="medium">
                {getFirstName(contact.name) || formattedAddress}
              </Text>
              <Icon icon={XIcon} color="textMuted" size={15} />
            </Surface>
          </Pressable>
        );
      })}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  carousel: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  content: { minHeight: SIZES.touchTarget, alignItems: 'center' },
  target: { paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADII.full,
  },
});
