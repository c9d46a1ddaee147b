import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';
import type { EventContent } from '@/domain/event';
import { getAskedFields, type ReplyOptions } from '@/domain/replyOptions';
import { translate } from '@/locales/i18n';
import { ReplyOptionsSheet } from './ReplyOptionsSheet';

function summarizeOptions(options: ReplyOptions): string {
  const asked = getAskedFields(options);
  const text = translate('replies:options', { returnObjects: true });
  const parts = [
    options.isAdultsOnly && text.isAdultsOnly,
    asked.childNames && text.asksChildNames,
    asked.allergies && text.asksAllergies,
    asked.supervision && text.asksDropOff,
    options.questions.length > 0 &&
      translate('replies:options.questionCount', { count: options.questions.length }),
    options.maxPerFamily &&
      translate('replies:options.limitSummary', { count: options.maxPerFamily }),
    options.showsAttendees && text.showsAttendees,
    options.giftLinks.length > 0 && text.giftLinks,
  ];
  return parts.filter(Boolean).join(' · ') || text.standard;
}

/** The one row behind which every optional setting of an invitation sits. */
export function ReplyOptionsField({
  content,
  onChange,
}: {
  content: EventContent;
  onChange: (options: ReplyOptions) => void;
}): ReactElement {
  const { t } = useTranslation('replies');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('options.title')}
        icon={SlidersHorizontalIcon}
        displayValue={summarizeOptions(content.replyOptions)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReplyOptionsSheet content={content} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
