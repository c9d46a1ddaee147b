import { waitFor } from '@testing-library/react-native';
import { readDesigns } from '@/scripts/catalogue/readDesigns';
import {
  launchApp,
  restartApp,
  setAirplaneMode,
  setServerReachable,
} from '@/tests/support/app/app';
import designIds from '@/tests/support/app/designIds.json';
import { expectStoredEvents } from '@/tests/support/app/events';
import { createHost, type Host } from '@/tests/support/app/hosts';
import {
  fillField,
  findRole,
  findText,
  getCardText,
  getTopLayer,
  pressButton,
  pressRole,
} from '@/tests/support/app/interactions';
import { openDesign } from '@/tests/support/app/screens';

const DESIGNS_BY_TITLE = new Map(readDesigns(designIds).map((design) => [design.title, design]));

/** Waits until the grid has designs and each of them matches `expectedFields`. */
function expectListedDesigns(expectedFields: object) {
  return waitFor(() => {
    const designs = getTopLayer()
      .getAllByRole('button')
      .flatMap(({ props }) => DESIGNS_BY_TITLE.get(props.accessibilityLabel) ?? []);
    expect(designs).not.toHaveLength(0);
    for (const design of designs) expect(design).toMatchObject(expectedFields);
  });
}

let host: Host;

beforeEach(async () => {
  host = await createHost();
  await launchApp(host);
});

describe('the catalogue', () => {
  beforeEach(() => pressRole('tab', 'Catalogue'));

  it.each([
    ['kind', 'saveTheDate', 'tab', 'Save the dates'],
    ['category', 'graduation', 'radio', 'Graduation'],
    ['collection', 'watercolour', 'button', /^Watercolor, /],
  ] as const)('filters by %s', async (field, value, role, name) => {
    await pressRole(role, name);

    await expectListedDesigns({ [field]: value });
  });

  it('searches within the selected category', async () => {
    await pressRole('radio', 'Baby shower');

    await fillField('Search designs', 'watercolour');

    await expectListedDesigns({ category: 'babyShower', collection: 'watercolour' });
  });

  it('offers all designs again when nothing matches', async () => {
    await fillField('Search designs', 'xqzv');

    await pressButton('Show all designs');

    await expectListedDesigns({ kind: 'invitation' });
  });

  it('starts a draft in the chosen colourway', async () => {
    await openDesign('Dino Roar');
    await pressRole('radio', 'Midnight');

    await pressButton('Use this design');
    await fillField('Title', 'Dino night');

    await expectStoredEvents(host, [{ designId: 'dino-roar-midnight' }]);
  });

  it('lists only a favorite design under Favorites', async () => {
    await openDesign('Pizza Party');
    await pressRole('checkbox', 'Favorite');
    await pressButton('Close');
    await pressButton('Clear search');

    await pressRole('checkbox', 'Favorites');

    await expectListedDesigns({ id: 'pizza-party' });
  });

  it('lists the designs of a character who is picked by their face', async () => {
    await pressButton(/^Characters, /);
    await pressButton(/^See all/);

    await pressButton('Rumpus, Dino Valley');

    await expectListedDesigns({ characters: expect.arrayContaining(['Rumpus']) });
  });

  it('offers a recently opened design, and no unopened one, after a restart offline', async () => {
    await openDesign('Pizza Party');
    await findRole('button', 'Use this design', { disabled: false });
    await setAirplaneMode(true);
    await restartApp();
    await pressRole('tab', 'Catalogue');
    await fillField('Search designs', 'Midnight Toast');
    await findRole('heading', 'No designs match');

    await openDesign('Pizza Party');

    expect(await findRole('button', 'Use this design', { disabled: false })).toBeOnTheScreen();
  });

  it('keeps no draft when the editor is left unchanged', async () => {
    await openDesign('Dino Roar');
    await pressButton('Use this design');

    await pressButton('Back');
    await pressRole('tab', 'Events');

    expect(await findRole('heading', 'No events yet')).toBeOnTheScreen();
  });
});

describe('a fresh install that has never loaded the catalogue', () => {
  it('previews a design that ships with the app in airplane mode', async () => {
    await setAirplaneMode(true);
    await pressRole('tab', 'Catalogue');
    await findText('Designs saved on this phone still work.');

    await openDesign('Dino Roar');

    await waitFor(() => expect(getCardText()).toContain('Theo is turning 4'));
  });

  it('loads the other designs on a retry after the server was unreachable', async () => {
    await setServerReachable(false);
    await pressRole('tab', 'Catalogue');
    await findText('That didn’t load');
    await fillField('Search designs', 'pizza');
    await setServerReachable(true);

    await pressButton('Try again');

    expect(await findRole('button', 'Pizza Party')).toBeOnTheScreen();
  });
});
