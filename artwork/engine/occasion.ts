import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import type { CardText, Wording } from '@/domain/cardText';
import type { DesignDefinition } from '@/domain/design';
import type { DesignCategory, DesignKind, DesignSubcategory } from '@/domain/designCategories';
import { getGreetingCardText } from '@/domain/greetingCardText';
import { createRandom } from './core/random';

/** The invented details that a design shows in the catalogue. */
export interface Sample {
  title: string;
  /** A local ISO date and time, such as `2027-05-15T14:00`. */
  startsAt: string;
  location: string;
  host: string;
  recipient: string;
  sender: string;
}

/** What a design is for. */
export interface Occasion {
  kind: DesignKind;
  category: DesignCategory;
  subcategory?: DesignSubcategory;
  wording: Wording;
  /** A composition takes one value of each list, selected by its id. */
  samples: { [Field in keyof Sample]?: string[] };
}

export interface CompositionText {
  id: string;
  occasion: Occasion;
  /** Replaces fields of the occasion's wording. */
  wording?: Wording;
  /** Replaces fields of the occasion's sample. */
  sample?: Partial<Sample>;
}

function pickSample({ id, occasion, sample }: CompositionText, field: keyof Sample): string {
  return sample?.[field] ?? createRandom(`${id} ${field}`).pickItem(occasion.samples[field] ?? []);
}

function createEventText(composition: CompositionText, wording: Wording): CardText {
  const start = parseISO(pickSample(composition, 'startsAt'));
  const text = {
    overline: wording.overline,
    title: pickSample(composition, 'title'),
    dateTime: format(start, 'EEEE, MMMM d, y'),
    location: pickSample(composition, 'location'),
    host: `${wording.replyPrompt} ${pickSample(composition, 'host')}`,
  };
  if (composition.occasion.kind === 'saveTheDate') return text;
  const time = format(start, start.getMinutes() === 0 ? 'h a' : 'h:mm a');
  return {
    ...text,
    dateTime: `${format(start, 'EEEE, MMMM d')} at ${time}`,
    host: `${text.host} by ${format(subWeeks(start, 1), 'MMMM d')}`,
  };
}

export function createDesignText(
  composition: CompositionText,
): Pick<DesignDefinition, 'defaultWording' | 'sampleText'> {
  const defaultWording = { ...composition.occasion.wording, ...composition.wording };
  if (composition.occasion.kind !== 'card')
    return { defaultWording, sampleText: createEventText(composition, defaultWording) };
  const names = {
    recipientName: pickSample(composition, 'recipient'),
    senderName: pickSample(composition, 'sender'),
  };
  return {
    defaultWording,
    sampleText: getGreetingCardText({ ...names, wording: {} }, defaultWording),
  };
}
