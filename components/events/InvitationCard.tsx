import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { CardArtwork, type CardArtworkProps } from '@/components/designs/CardArtwork';
import { Paper } from '@/components/designs/Paper';
import { CroppedPhoto } from '@/components/photos/CroppedPhoto';
import type { DesignTemplate } from '@/domain/design';
import type { EventContent } from '@/domain/event';
import { getCardText } from '@/domain/invitationText';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useTheme } from '@/hooks/useTheme';

interface InvitationCardProps extends Omit<CardArtworkProps, 'template' | 'text'> {
  content: EventContent;
  /** Undefined until it has loaded. A blank sheet is drawn meanwhile. */
  template: DesignTemplate | undefined;
}

export function InvitationCard({ content, template, ...props }: InvitationCardProps): ReactElement {
  const { colors } = useTheme();
  if (template)
    return (
      <CardArtwork
        template={template}
        text={getCardText(content, template.defaultWording)}
        photoView={
          content.photo &&
          template.photoSlot && <CroppedPhoto photo={content.photo} slot={template.photoSlot.box} />
        }
        {...props}
      />
    );
  return (
    <Paper shadow={props.shadow}>
      <Wren width="45%" tintColor={colors.disabled} />
    </Paper>
  );
}

/** A decorative card that loads its own template. */
export function EventThumbnail({ content }: { content: EventContent }): ReactElement {
  const template = useDesignTemplate(content.designId).data;
  return (
    <View aria-hidden>
      <InvitationCard content={content} template={template} shadow="thumbnail" />
    </View>
  );
}
