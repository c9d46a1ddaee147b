/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { areToolsOpen } from '@/domain/eventStatus';
import { tallyPoll, type Poll } from '@/domain/poll';
import { translate } from '@/locales/i18n';
import type { InvitationView } from './viewModels';

function PollForm({
  poll,
  event,
  guest,
  pageUrl,
  now,
}: InvitationView & { poll: Poll }): JSX.Element {
  const isOpen = areToolsOpen(event, now);
  const hasVoted = poll.votes.some(({ guestId }) => guestId === guest.id);
  const openHint = hasVoted ? 'guestPage:polls.voted' : 'guestPage:polls.hint';
  return (
    <form
      id={`poll-${poll.id}`}
      class="poll"
      method="post"
      action={`${pageUrl}/polls#poll-${poll.id}`}
    >
      <input type="hidden" name="pollId" value={poll.id} />
      <fieldset disabled={!isOpen}>
        <legend dir="auto">{poll.question}</legend>
        <small>{translate(isOpen ? openHint : 'guestPage:polls.closed')}</small>
        {tallyPoll(poll).map(({ option, guestIds, percent }, index) => (
          <label class="row option">
            <svg aria-hidden="true">
              <rect width={`${percent}%`} height="100%" />
            </svg>
            <input
              type="radio"
              name="optionIndex"
              value={index}
              required
              checked={guestIds.includes(guest.id)}
            />
            <div>
              <bdi>{option}</bdi>
            </div>
            <small>{translate('polls:voteCount', { count: guestIds.length })}</small>
          </label>
        ))}
      </fieldset>
      {isOpen && (
        <button class="button compact">
          {translate(hasVoted ? 'guestPage:polls.change' : 'guestPage:polls.vote')}
        </button>
      )}
    </form>
  );
}

export function PollsSection(view: InvitationView): JSX.Element | null {
  if (view.polls.length === 0) return null;
  return (
    <section id="polls" class="tool">
      {view.polls.map((poll) => (
        <PollForm {...view} poll={poll} />
      ))}
    </section>
  );
}
