import MaximizeIcon from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CardViewer } from '@/components/designs/CardViewer';
import { EnvelopeScene } from '@/components/designs/EnvelopeScene';
import { ItemCard } from '@/components/designs/ItemCard';
import { AspectFit } from '@/components/ui/AspectFit';
import { IconButton } from '@/components/ui/IconButton';
import { StaleDataBanner } from '@/components/ui/QueryView';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { CARD_ASPECT_RATIO, SPACING } from '@/constants/layout';
import {
  formatCardTitle,
  formatSendTime,
  getAddresseeName,
  type SubmittedCard,
} from '@/domain/card';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCards } from '@/hooks/useCards';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { CardDeliveries } from './CardDeliveries';
import { CardGate } from './CardGates';
import { CardMenu } from './CardMenu';

type ScreenProps = MainScreenProps<'CardDetails'>;

function CardDetails({ navigation, card }: ScreenProps & { card: SubmittedCard }): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { region, timeZone } = useDeviceLocale();
  const template = useDesignTemplate(card.designId).data;
  const cards = useCards();
  const paddingBottom = useBottomInset();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const front = (
    <ItemCard
      content={{ ...card, recipientName: getAddresseeName(card, card.recipients[0]) }}
      template={template}
    />
  );

  return (
    <>
      <ScreenHeader
        title={formatCardTitle(card, card.recipients, region)}
        onExit={() => navigation.goBack()}
        trailing={
          <IconButton
            label={t('common:enlargeCard')}
            icon={MaximizeIcon}
            onPress={() => setIsEnlarged(true)}
          />
        }
      />
      <ScrollBody contentContainerStyle={{ paddingBottom }}>
        <StaleDataBanner query={cards} />
        <View style={styles.stage}>
          {template ? (
            <EnvelopeScene colors={template.colors}>{front}</EnvelopeScene>
          ) : (
            <AspectFit aspectRatio={CARD_ASPECT_RATIO}>{front}</AspectFit>
          )}
        </View>
        <View>
          <Text variant="label" color={card.status === 'failed' ? 'error' : 'text'} align="center">
            {t(`status.${card.status}`, { time: formatSendTime(card.sendAt, timeZone) })}
          </Text>
          {card.timeZone !== timeZone && (
            <Text variant="footnote" color="textMuted" align="center">
              {formatSendTime(card.sendAt, card.timeZone)}
            </Text>
          )}
        </View>
        {card.message.trim() !== '' && (
          <Surface style={styles.message}>
            <Text variant="overline" color="textMuted">
              {t('editor.message')}
            </Text>
            <Text>{card.message.trim()}</Text>
          </Surface>
        )}
        <CardDeliveries card={card} />
        <CardMenu card={card} />
      </ScrollBody>
      {isEnlarged && <CardViewer onClose={() => setIsEnlarged(false)}>{front}</CardViewer>}
    </>
  );
}

export function CardDetailsScreen(props: ScreenProps): ReactElement {
  return (
    <CardGate cardId={props.route.params.cardId}>
      {(card) => <CardDetails {...props} card={card} />}
    </CardGate>
  );
}

const styles = StyleSheet.create({
  stage: { height: 280, marginBottom: SPACING.xs },
  message: { gap: SPACING.xs, padding: SPACING.lg },
});
