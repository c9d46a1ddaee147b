/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { SITE_PAGES, type SitePage } from '@/domain/sitePages';
import { BRAND_THEME } from '@/functions/src/guestPages/theme';
import { BaseDocument } from '@/functions/src/guestPages/views/BaseDocument';
import { Logo } from '@/functions/src/guestPages/views/Logo';
import type { Settings } from '@/functions/src/settings';
import { translate } from '@/locales/i18n';
import { translateSiteText } from '@/locales/siteText';
import { ARTICLE_STYLES } from './articleStyles';

const EMOJI_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** `backdrop` tints the browser's toolbar, which adjoins the header. */
const THEME = { ...BRAND_THEME, backdrop: BRAND_THEME.envelope };

interface ArticlePageProps {
  page: SitePage;
  settings: Settings;
}

function Navigation({ currentPage }: { currentPage: SitePage }): JSX.Element {
  return (
    <nav>
      {SITE_PAGES.map((page) => (
        <a href={page} aria-current={page === currentPage ? 'page' : undefined}>
          {translateSiteText(`pages.${page}.title`)}
        </a>
      ))}
    </nav>
  );
}

export function ArticlePage({ page, settings }: ArticlePageProps): JSX.Element {
  const operator = {
    operatorName: settings.OPERATOR_NAME,
    operatorAddress: settings.OPERATOR_ADDRESS,
    jurisdiction: settings.OPERATOR_JURISDICTION,
    supportEmail: settings.SUPPORT_EMAIL,
  };
  const article = translateSiteText(`pages.${page}`, { ...operator, returnObjects: true });
  const title = translateSiteText('documentTitle', { title: article.title });

  return (
    <BaseDocument title={title} theme={THEME} styles={ARTICLE_STYLES}>
      <header>
        <p class="brand">
          <Logo size={30} color="var(--liner)" />
          {translate('guestPage:brandName')}
        </p>
        <h1>{article.heading}</h1>
        <p class="summary">{article.summary}</p>
        <Navigation currentPage={page} />
      </header>
      <main>
        <article>
          {article.sections.map(({ heading, paragraphs }) => (
            <section>
              <h2>{heading}</h2>
              {paragraphs.map((paragraph) => (
                <p>{paragraph}</p>
              ))}
            </section>
          ))}
        </article>
        <section class="contact">
          <h2>{translateSiteText('contact.heading')}</h2>
          <p>{translateSiteText('contact.body')}</p>
          <a href={`mailto:${operator.supportEmail}`}>{operator.supportEmail}</a>
        </section>
      </main>
      <footer>
        <small>
          <a href="delete-account">{translate('account:deletion.web.heading')}</a>
        </small>
        <small>{translateSiteText('operator', operator)}</small>
        <small>
          {translateSiteText('emojiCredit')}{' '}
          <a href={EMOJI_LICENCE_URL}>{translateSiteText('emojiLicence')}</a>.
        </small>
      </footer>
    </BaseDocument>
  );
}
