import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextListField } from '@/components/ui/TextListField';
import type { EventContent } from '@/domain/event';
import { LIMITS } from '@/domain/limits';
import { normalizeGiftLink, replyOptionsSchema, type ReplyOptions } from '@/domain/replyOptions';
import { createId } from '@/services/device/createId';
import { ReminderSwitches } from './ReminderSwitches';

const SUGGESTED_FAMILY_LIMIT = 4;

type SwitchName =
  | 'asksChildNames'
  | 'asksAllergies'
  | 'asksDropOff'
  | 'isAdultsOnly'
  | 'showsAttendees'
  | 'keepsToolsOpen';

interface ReplyOptionsSheetProps {
  content: EventContent;
  onChange: (options: ReplyOptions) => void;
  onClose: () => void;
}

/** Reports each change at once, without empty lines and invalid links. */
export function ReplyOptionsSheet({
  content,
  onChange,
  onClose,
}: ReplyOptionsSheetProps): ReactElement {
  const { t } = useTranslation(['replies', 'common', 'validation']);
  const [options, setOptions] = useState(content.replyOptions);
  const [showsErrors, setShowsErrors] = useState(false);
  const { questions, giftLinks, maxPerFamily, isAdultsOnly } = options;

  const isInvalidLink = (link: string): boolean => link.trim() !== '' && !normalizeGiftLink(link);

  function changeOptions(changes: Partial<ReplyOptions>): void {
    const typed = { ...options, ...changes };
    setOptions(typed);
    onChange(
      replyOptionsSchema.parse({
        ...typed,
        questions: typed.questions.filter(({ text }) => text.trim()),
        giftLinks: typed.giftLinks.flatMap((link) => normalizeGiftLink(link) ?? []),
      }),
    );
  }

  function closeIfValid(): void {
    if (giftLinks.some(isInvalidLink)) setShowsErrors(true);
    else onClose();
  }

  function renderSwitch(name: SwitchName, description?: string): ReactElement {
    return (
      <SwitchRow
        title={t(`options.${name}`)}
        description={description}
        value={options[name]}
        onChange={(isOn) => changeOptions({ [name]: isOn })}
      />
    );
  }

  const actions = (
    <>
      {showsErrors && giftLinks.some(isInvalidLink) && (
        <Banner tone="error" message={t('options.invalidLink')} />
      )}
      <Button label={t('common:done')} onPress={closeIfValid} />
    </>
  );

  return (
    <FormSheet
      title={t('options.title')}
      discardTitle={t('options.discardLink')}
      hasChanges={giftLinks.some(isInvalidLink)}
      actions={actions}
      onClose={onClose}
    >
      <View>
        <SectionHeader title={t('options.ask')}>
          <IconLabel icon={LockIcon} label={t('options.askHint')} variant="caption" />
        </SectionHeader>
        <ListGroup hasLeading={false}>
          {!isAdultsOnly && renderSwitch('asksChildNames')}
          {renderSwitch('asksAllergies')}
          {!isAdultsOnly && renderSwitch('asksDropOff', t('options.asksDropOffDescription'))}
        </ListGroup>
      </View>
      <TextListField
        values={questions.map(({ text }) => text)}
        maxCount={LIMITS.questionsPerEvent}
        addLabel={t('options.addQuestion')}
        getFieldProps={(_text, index) => ({
          label: t('options.question', { number: index + 1 }),
          placeholder: t('options.questionPlaceholder'),
          maxLength: LIMITS.questionLength,
        })}
        onChange={(texts) =>
          changeOptions({
            questions: texts.map((text, index) => ({
              id: questions[index]?.id ?? createId(),
              text,
            })),
          })
        }
      />
      <View>
        <SectionHeader title={t('options.who')} />
        <ListGroup hasLeading={false}>
          {renderSwitch('isAdultsOnly')}
          <SwitchRow
            title={t('options.hasLimit')}
            value={maxPerFamily !== null}
            onChange={(hasLimit) =>
              changeOptions({ maxPerFamily: hasLimit ? SUGGESTED_FAMILY_LIMIT : null })
            }
          />
          {maxPerFamily !== null && (
            <Stepper
              label={t('options.limit')}
              value={maxPerFamily}
              min={1}
              max={LIMITS.headcountPerReply}
              onChange={(count) => changeOptions({ maxPerFamily: count })}
            />
          )}
        </ListGroup>
      </View>
      <View>
        <SectionHeader title={t('options.page')} />
        <ListGroup hasLeading={false}>
          {renderSwitch('showsAttendees', t('options.showsAttendeesDescription'))}
          {renderSwitch('keepsToolsOpen', t('options.keepsToolsOpenDescription'))}
        </ListGroup>
      </View>
      <TextListField
        values={giftLinks}
        maxCount={LIMITS.giftLinksPerEvent}
        addLabel={t('options.addGiftLink')}
        getFieldProps={(link, index) => ({
          label: t('options.giftLink', { number: index + 1 }),
          placeholder: t('options.giftLinkPlaceholder'),
          inputMode: 'url',
          autoCapitalize: 'none',
          autoCorrect: false,
          error: showsErrors && isInvalidLink(link) ? t('validation:invalidUrl') : undefined,
        })}
        onChange={(links) => changeOptions({ giftLinks: links })}
      />
      <ReminderSwitches content={{ ...content, replyOptions: options }} onChange={changeOptions} />
    </FormSheet>
  );
}
