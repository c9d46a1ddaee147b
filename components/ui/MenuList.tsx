import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListCell } from './ListCell';
import { ListRow } from './ListRow';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Span, Text } from './Text';

export interface MenuItem {
  title: string;
  value?: string;
  icon: LucideIcon;
  /** `error` also colours the title. */
  tone: Tone;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  onPress: () => void;
}

interface MenuListProps {
  /** An item that is `false` is left out. */
  items: (MenuItem | false)[];
  /** Shows progress on the item that was pressed last. */
  isBusy?: boolean;
}

export function MenuList({ isBusy = false, ...props }: MenuListProps): ReactElement {
  const { colors } = useTheme();
  const [pressedTitle, setPressedTitle] = useState('');
  const items = props.items.filter((item) => item !== false);
  return (
    <View>
      {items.map(({ title, value, icon, tone, hasChevron = true, onPress }, index) => (
        <ListCell key={title} index={index} itemCount={items.length}>
          <Pressable
            aria-label={value ? `${title}, ${value}` : title}
            shrinksOnPress={false}
            disabled={isBusy}
            onPress={() => {
              setPressedTitle(title);
              onPress();
            }}
          >
            <ListRow
              leading={<IconTile icon={icon} tone={tone} />}
              title={<Span weight="medium">{title}</Span>}
              titleColor={tone === 'error' ? tone : undefined}
              trailing={
                <Row gap="xs">
                  {!!value && (
                    <Text color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}>
                      {value}
                    </Text>
                  )}
                  {isBusy && title === pressedTitle && <ActivityIndicator color={colors.primary} />}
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
