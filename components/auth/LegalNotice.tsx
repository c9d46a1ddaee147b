import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Span, Text } from '@/components/ui/Text';
import type { SitePage } from '@/domain/sitePages';

export function LegalNotice({
  onOpenPage,
}: {
  onOpenPage: (page: SitePage) => void;
}): ReactElement {
  const { t } = useTranslation('auth');
  const createLink = (page: SitePage): ReactElement => (
    <Span role="link" color="primary" weight="semiBold" onPress={() => onOpenPage(page)} />
  );
  return (
    <Text variant="footnote" color="textMuted" align="center">
      <Trans
        t={t}
        i18nKey="signIn.footnote"
        components={{ terms: createLink('terms'), privacy: createLink('privacy') }}
      />
    </Text>
  );
}
