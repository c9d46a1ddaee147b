import MailIcon from 'lucide-react-native/icons/mail';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UserIcon from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CHANNELS } from '@/domain/contactChannels';
import { LIMITS } from '@/domain/limits';
import type { NewRecipient, RecipientRole } from '@/domain/recipient';
import type { RecipientFormValues } from '@/domain/recipientForm';

interface RecipientFieldsProps {
  control: Control<RecipientFormValues, unknown, NewRecipient>;
  role: RecipientRole;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function RecipientFields({
  control,
  role,
  autoFocus,
  onSubmit,
}: RecipientFieldsProps): ReactElement {
  const { t } = useTranslation(['guests', 'common']);
  const addresses = useWatch({ control, name: ['email', 'phone'] });
  const {
    field: { value: channel, onChange: setChannel },
  } = useController({ control, name: 'preferredChannel' });

  return (
    <>
      <FieldGroup>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t(`form.${role}.namePlaceholder`)}
          icon={UserIcon}
          maxLength={LIMITS.recipientNameLength}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('form.email')}
          icon={MailIcon}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={onSubmit}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('form.phone')}
          icon={SmartphoneIcon}
          inputMode="tel"
          onSubmitEditing={onSubmit}
        />
      </FieldGroup>
      {addresses.every((address) => address.trim()) ? (
        <Row>
          <Column fill>
            <Text variant="headline">{t('form.channel')}</Text>
          </Column>
          <SegmentedControl
            options={CHANNELS.map((value) => ({ value, label: t(`common:channels.${value}`) }))}
            value={channel}
            onChange={setChannel}
          />
        </Row>
      ) : (
        <Text variant="footnote" color="textMuted" align="center">
          {t('form.hint')}
        </Text>
      )}
    </>
  );
}
