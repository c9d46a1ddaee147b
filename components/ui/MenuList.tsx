import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';

export interface Setting {
  title: string;
  value?: string;
  icon: LucideIcon;
  tone: Tone;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  onPress: () => void;
}

export function SettingsList({ settings }: { settings: Setting[] }): ReactElement {
  return (
    <View>
      {settings.map(({ title, value, icon, tone, hasChevron = true, onPress }, index) => (
        <ListCell key={title} index={index} itemCount={settings.length}>
          <Pressable
            aria-label={value ? `${title}, ${value}` : title}
            shrinksOnPress={false}
            onPress={() => onPress()}
          >
            <ListRow
              leading={<IconTile icon={icon} tone={tone} />}
              title={<Span weight="medium">{title}</Span>}
              trailing={
                <Row gap="xs">
                  {!!value && <Text color="textMuted">{value}</Text>}
                  {hasChevron && <Icon icon={ChevronRightIcon} color="textMuted" />}
                </Row>
              }
            />
          </Pressable>
        </ListCell>
      ))}
    </View>
  );
}
