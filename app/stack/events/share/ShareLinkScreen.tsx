import LinkIcon from 'lucide-react-native/icons/link';
import PrinterIcon from 'lucide-react-native/icons/printer';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ShareIcon from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { QrTicket } from '@/components/share/QrTicket';
import { ActionBar } from '@/components/ui/ActionBar';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { formatStart } from '@/domain/dateFormat';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { joinLines } from '@/domain/joinLines';
import { renderInvitationSheet } from '@/domain/printing/invitationSheet';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useSharing } from '@/hooks/useSharing';
import { LinkSettings } from './LinkSettings';

function LinkIntroduction({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation('share', { keyPrefix: 'intro' });
  const open = useCallable('updateEventLink');
  return (
    <>
      <WrenMessage title={t('title')} message={t('message')} />
      <ActionBar>
        <SubmitButton
          action={open}
          label={t('turnOn')}
          icon={LinkIcon}
          onPress={() => open.run({ action: 'open', eventId })}
        />
      </ActionBar>
    </>
  );
}

function ShareLink({ navigation, event }: EventScreenProps<'ShareLink'>): ReactElement {
  const { t } = useTranslation(['share', 'errors']);
  const share = useSharing();
  const now = useNow();
  const isOnline = useIsOnline();
  const qrCode = useRef<Svg>(null);
  const link = event.shareLink;

  function shareQrCode(): void {
    qrCode.current?.toDataURL((content) =>
      share(({ shareFile }) =>
        shareFile({
          name: 'invitation-qr.png',
          mimeType: 'image/png',
          content,
          encoding: 'base64',
        }),
      ),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        exitKind="close"
        onExit={() => navigation.goBack()}
        trailing={
          link?.isOpen && (
            <IconButton
              label={t('print')}
              icon={PrinterIcon}
              isDisabled={!isOnline}
              onPress={() =>
                share(async ({ printHtml }) =>
                  printHtml(await renderInvitationSheet(event, link.url)),
                )
              }
            />
          )
        }
      />
      {link ? (
        <>
          <ScrollBody>
            {!isAcceptingReplies(event, now) && (
              <Banner tone="warning" message={t('errors:refusals.repliesClosed')} />
            )}
            <QrTicket
              event={event}
              link={link}
              onQrCodeRef={(svg) => {
                qrCode.current = svg;
              }}
            />
            <LinkSettings eventId={event.id} link={link} />
          </ScrollBody>
          <ActionBar>
            <ButtonRow>
              <Button
                label={t('shareQrCode')}
                icon={QrCodeIcon}
                variant="outline"
                isDisabled={!link.isOpen}
                onPress={shareQrCode}
              />
              <Button
                label={t('shareLink')}
                icon={ShareIcon}
                isDisabled={!link.isOpen}
                onPress={() =>
                  share(({ shareText }) =>
                    shareText(
                      t('message', {
                        title: joinLines(event.title),
                        start: formatStart(event, 'long'),
                        url: link.url,
                      }),
                    ),
                  )
                }
              />
            </ButtonRow>
          </ActionBar>
        </>
      ) : (
        <LinkIntroduction eventId={event.id} />
      )}
    </Screen>
  );
}

export const ShareLinkScreen = createEventScreen(ShareLink);
