import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { CroppedPhoto } from '@/components/photos/CroppedPhoto';
import type { DesignTemplate } from '@/domain/design';
import { getGreetingCardText } from '@/domain/greetingCardText';
import { getCardText } from '@/domain/invitationText';
import type { ItemContent } from '@/domain/item';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useTheme } from '@/hooks/useTheme';
import { CardArtwork, type CardArtworkProps } from './CardArtwork';
import { Paper } from './Paper';

interface ItemCardProps extends Omit<CardArtworkProps, 'template' | 'text'> {
  content: ItemContent;
  /** Undefined until it has loaded. A blank sheet is drawn meanwhile. */
  template: DesignTemplate | undefined;
}

/** The front of an invitation, a save-the-date or a greeting card. */
export function ItemCard({ content, template, ...props }: ItemCardProps): ReactElement {
  const { colors } = useTheme();
  if (!template)
    return (
      <Paper shadow={props.shadow}>
        <Wren width="45%" tintColor={colors.disabled} />
      </Paper>
    );

  const { defaultWording, photoSlot } = template;
  return (
    <CardArtwork
      template={template}
      text={
        content.kind === 'card'
          ? getGreetingCardText(content, defaultWording)
          : getCardText(content, defaultWording)
      }
      photoView={
        content.photo && photoSlot && <CroppedPhoto photo={content.photo} slot={photoSlot.box} />
      }
      {...props}
    />
  );
}

/** A decorative `ItemCard` that loads its own template. */
export function ItemThumbnail({ content }: { content: ItemContent }): ReactElement {
  const template = useDesignTemplate(content.designId).data;
  return (
    <View aria-hidden>
      <ItemCard content={content} template={template} shadow="thumbnail" />
    </View>
  );
}
