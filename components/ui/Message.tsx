import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface MessageTextProps {
  title: string;
  message: ReactNode;
}

export function MessageText({ title, message }: MessageTextProps): ReactElement {
  return (
    <Column gap="sm" style={styles.text}>
      <Text role="heading" variant="title2" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

interface MessageProps extends MessageTextProps {
  icon: LucideIcon;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the space of content that is empty or unavailable. */
export function Message({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: MessageProps): ReactElement {
  return (
    <Column gap="lg" style={styles.message}>
      <IconTile icon={icon} tone={tone} size={72} />
      <MessageText title={title} message={message} />
      {!!children && (
        <Column gap="xs" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  text: { maxWidth: 300, alignSelf: 'center' },
  actions: { width: '100%', maxWidth: 260, marginTop: SPACING.sm },
});
