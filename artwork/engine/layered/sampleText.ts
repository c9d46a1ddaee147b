import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import type { CardText } from '@/domain/cardText';
import type { Composition } from './composition';

export function createSampleText({ kind, wording, sample }: Composition): CardText {
  const start = parseISO(sample.startsAt);
  const time = format(start, start.getMinutes() === 0 ? 'h a' : 'h:mm a');
  const deadline = kind === 'saveTheDate' ? '' : ` by ${format(subWeeks(start, 1), 'MMMM d')}`;
  return {
    overline: wording.overline,
    title: sample.title,
    dateTime: `${format(start, 'EEEE, MMMM d')} at ${time}`,
    location: sample.location,
    host: `${wording.replyPrompt} ${sample.host}${deadline}`,
  };
}
