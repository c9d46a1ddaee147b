import type { ComponentProps, ReactElement } from 'react';
import { attachShortLastWord } from '@/components/ui/attachShortLastWord';
import { Text } from '@/components/ui/Text';
import { joinLines } from '@/domain/joinLines';

const MAX_LARGE_TITLE_LENGTH = 30;
const LONG_WORD_PATTERN = /\S{11}/;

/** A title beside its card. It is smaller where the narrow column would break a word or fill up. */
export function EventTitle({
  title,
  ...props
}: ComponentProps<typeof Text> & { title: string }): ReactElement {
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH || LONG_WORD_PATTERN.test(title);
  return (
    <Text {...props} variant={isLong ? 'title3' : 'title2'}>
      {attachShortLastWord(joinLines(title))}
    </Text>
  );
}
