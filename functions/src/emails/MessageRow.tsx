/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatChangeValue, type EventChange } from '@/domain/eventChanges';
import type { EventMessage } from '@/domain/eventMessage';
import type { Theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { Lines, Row, SERIF_FONTS, Table, Text } from './EmailParts';
import { hasCalendarAttachment } from './eventEmailProps';

/** Only `details` can be longer. Its old text would push the rest of the email off the screen. */
const MAX_OLD_VALUE_LENGTH = 320;

function ChangeText({ change, theme }: { change: EventChange; theme: Theme }): JSX.Element {
  return (
    <Text size={16} color={theme.text} style={{ margin: '8px 0' }}>
      <b>{translate(`invitation:changes.fields.${change.field}`)}:</b>{' '}
      <Lines text={formatChangeValue(change.newValue)} />
      <br />
      {change.oldValue.length <= MAX_OLD_VALUE_LENGTH && (
        <span style={{ color: theme.muted, fontSize: '14px' }}>
          {translate('invitation:changes.was')}{' '}
          <s>
            <Lines text={formatChangeValue(change.oldValue)} />
          </s>
        </span>
      )}
    </Text>
  );
}

/** What is new in a message that follows the invitation. */
export function MessageRow({
  message,
  theme,
}: {
  message: EventMessage;
  theme: Theme;
}): JSX.Element | null {
  const { note, changes = [] } = message;
  if (!note && !hasCalendarAttachment(message)) return null;
  return (
    <Row style={{ padding: '0 20px 22px' }}>
      <Table>
        <Row style={{ padding: '10px 16px', borderRadius: '12px', backgroundColor: theme.tint }}>
          {note && (
            <Text size={18} color={theme.text} style={{ margin: '8px 0', fontFamily: SERIF_FONTS }}>
              <Lines text={note} />
            </Text>
          )}
          {changes.map((change) => (
            <ChangeText change={change} theme={theme} />
          ))}
          {hasCalendarAttachment(message) && (
            <Text size={13} color={theme.muted} style={{ margin: '8px 0' }}>
              {translate('email:event.calendarAttached')}
            </Text>
          )}
        </Row>
      </Table>
    </Row>
  );
}
