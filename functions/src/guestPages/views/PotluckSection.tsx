/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { areToolsOpen } from '@/domain/eventStatus';
import {
  getClaimableQuantity,
  getGuestQuantity,
  getRemainingQuantity,
  type PotluckItem,
} from '@/domain/potluck';
import { translate } from '@/locales/i18n';
import { Icon } from './Icon';
import type { InvitationView } from './viewModels';

type ItemProps = InvitationView & { item: PotluckItem };

function describeClaims({ item, guest }: ItemProps): string {
  const names = item.claims.map(({ guestId, publicName, qty }) => {
    const name = guestId === guest.id ? translate('guestPage:you') : publicName;
    return qty > 1 ? translate('guestPage:potluck.claim', { name, qty }) : name;
  });
  const count = getRemainingQuantity(item);
  const need =
    count > 0 &&
    translate(names.length > 0 ? 'guestPage:potluck.moreNeeded' : 'guestPage:potluck.needed', {
      count,
    });
  return [names.join(', '), need].filter(Boolean).join(' · ');
}

function ClaimControls({ item, guest }: ItemProps): JSX.Element {
  const ownQuantity = getGuestQuantity(item, guest.id);
  const maxQuantity = getClaimableQuantity(item, guest.id);
  const describedBy = { 'aria-describedby': `name-${item.id}` };
  const toggleButton = (
    <button class="button compact" name="qty" value={ownQuantity ? '0' : '1'} {...describedBy}>
      {translate(ownQuantity ? 'guestPage:potluck.release' : 'guestPage:potluck.bring')}
    </button>
  );
  if (maxQuantity === 1) return toggleButton;

  const quantities = Array.from({ length: maxQuantity }, (_, index) => index + 1);
  return (
    <span class="controls">
      <select name="qty" aria-label={translate('guestPage:potluck.quantity', { name: item.name })}>
        {quantities.map((quantity) => (
          <option selected={quantity === ownQuantity}>{quantity}</option>
        ))}
      </select>
      <button class="button compact" {...describedBy}>
        {translate(ownQuantity ? 'guestPage:potluck.change' : 'guestPage:potluck.bring')}
      </button>
      {/* It must follow the select, because the last `qty` of a form overrides the others. */}
      {ownQuantity > 0 && toggleButton}
    </span>
  );
}

function PotluckRow(props: ItemProps): JSX.Element {
  const { item, event, guest, pageUrl, now } = props;
  const canClaim =
    areToolsOpen(event, now) && guest.rsvp !== 'no' && getClaimableQuantity(item, guest.id) > 0;
  return (
    <form
      id={`item-${item.id}`}
      class={getGuestQuantity(item, guest.id) ? 'row item own' : 'row item'}
      method="post"
      action={`${pageUrl}/potluck#item-${item.id}`}
    >
      <input type="hidden" name="itemId" value={item.id} />
      <div>
        <b id={`name-${item.id}`}>
          <bdi>{item.name}</bdi>
        </b>
        <small>{describeClaims(props)}</small>
      </div>
      {canClaim && <ClaimControls {...props} />}
      {!canClaim && getRemainingQuantity(item) === 0 && (
        <small class="row">
          <Icon name="check" />
          {translate('guestPage:potluck.covered')}
        </small>
      )}
    </form>
  );
}

function getHintKey({ event, guest, now }: InvitationView): 'closed' | 'declined' | 'hint' {
  if (!areToolsOpen(event, now)) return 'closed';
  return guest.rsvp === 'no' ? 'declined' : 'hint';
}

export function PotluckSection(view: InvitationView): JSX.Element | null {
  if (view.potluckItems.length === 0) return null;
  return (
    <section id="potluck" class="tool">
      <h2>{translate('guestPage:potluck.heading')}</h2>
      <small>{translate(`guestPage:potluck.${getHintKey(view)}`)}</small>
      {view.potluckItems.map((item) => (
        <PotluckRow {...view} item={item} />
      ))}
    </section>
  );
}
