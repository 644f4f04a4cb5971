import type { LiveEventType } from '#domain/live';
import { SEARCH_LIMITS } from '#domain/searches/search';
import { formatUkTime } from '#domain/time';
import { formatInviteCode, type Invite, type InvitePreview } from '#domain/tribes/invite';
import { MAX_MEMBERS, type Tribe } from '#domain/tribes/tribe';
import { countOf, listOf } from '#domain/words';

/** Completes "Ana …" in a toast. */
export const liveWords: Partial<Record<LiveEventType, string>> = {
  'shortlist.added': 'added a home to the shortlist',
  'shortlist.updated': 'ruled out a home',
  'rating.saved': 'rated a home',
  'comment.added': 'added a comment',
  'tribe.updated': 'joined your tribe',
};

export const tribeWords = {
  title: 'Tribe',
  subtitle: ({ city, members }: Tribe): string =>
    `${city} · ${listOf(members.map(({ displayName }) => displayName))}`,
  /** Stays true when a concierge is yet to be assigned, or was let in after this device last heard. */
  whoSees({ access, concierges }: Tribe): string {
    if (access === 'concierge')
      return 'Only this tribe and its concierge can see these ratings and comments.';
    const names = listOf(concierges.map(({ displayName }) => displayName));
    return `Only your tribe and any concierge it lets in${names && `, such as ${names},`} can see ratings and comments.`;
  },
  archived: 'This search is archived, so it can only be read.',
  members: 'Members',
  places: (count: number): string => `${count} of ${MAX_MEMBERS}`,
  you: (name: string): string => `${name} (you)`,
  owner: 'Owner',
  manage: (name: string): string => `Manage ${name}`,
  handOver: 'Make owner',
  handOverAdvice: 'They will edit the search and manage its members',
  handOverPrompt: (name: string) =>
    ({
      title: `Make ${name} the owner?`,
      message: 'You stay as a member. If the search is shared with a concierge, that ends.',
      confirmLabel: 'Hand over',
    }) as const,
  remove: 'Remove from tribe',
  removeAdvice: 'They lose access at once',
  removePrompt: (name: string) =>
    ({
      title: `Remove ${name}?`,
      message:
        'Their commute goes, their ratings and comments stop showing, and unused invites are cancelled.',
      confirmLabel: 'Remove',
      danger: true,
    }) as const,
  archive: 'Archive search',
  archiveAdvice: 'Found a home? Keep it all to read',
  archivePrompt: {
    title: 'Archive this search?',
    message: "Everyone can still read it, but nobody can change it. This can't be undone.",
    confirmLabel: 'Archive',
    danger: true,
  },
  leave: 'Leave tribe',
  leavePrompt: (archives: boolean) =>
    ({
      title: archives ? 'Leave and archive this search?' : 'Leave this tribe?',
      message: archives
        ? 'You own it, so leaving archives it for everyone. To keep it going, make another member the owner first.'
        : 'You lose access at once. Your commute goes, and your ratings and comments stop showing.',
      confirmLabel: 'Leave',
      danger: true,
    }) as const,
  parted: "You're no longer in that tribe",
};

export const inviteWords = {
  invite: 'Invite someone',
  alone: 'Moving with others?',
  aloneAdvice: 'Invite them to add their commute and rate homes with you.',
  full: `This tribe is full: it has ${MAX_MEMBERS} members.`,
  unused: 'Unused invites',
  more: 'Show more invites',
  sheet: 'Invite to your tribe',
  code: 'Invite code',
  expires: ({ expiresAt }: Invite): string => `Expires ${formatUkTime(expiresAt)}`,
  terms:
    'It admits one person, so make a new one for each. They will see your shortlist, ratings, comments and commutes.',
  share: 'Share invite',
  message: ({ code, link }: Invite): string =>
    `Join my home search: ${link} (or enter the code ${formatInviteCode(code)})`,
  copyCode: 'Copy code',
  copyLink: 'Copy link',
  codeCopied: 'Code copied',
  linkCopied: 'Link copied',
  inviteCopied: 'Invite copied. Paste it into a message',
  copyFailed: (link: string): string => `That couldn't be copied. The link is ${link}`,
  revoke: 'Cancel invite',
  revoked: 'Invite cancelled',
};

export const joinWords = {
  title: 'Join a tribe',
  advice: 'Enter the code that you were sent, or paste the whole link.',
  wrongLength: 'An invite code has 8 letters and numbers',
  invited: ({ invitedBy, city }: InvitePreview): string => `${invitedBy} invited you to a ${city} search`,
  invitedAdvice: ({ memberCount }: InvitePreview): string =>
    `You will share a shortlist with ${countOf(memberCount, 'other person', 'other people')}, who will see your name, commute, ratings and comments.`,
  already: "You're in this tribe already",
  join: 'Join tribe',
  open: 'Open shortlist',
  welcome: "You're in",
  skip: 'Skip for now',
};

export const commuteWords = {
  title: 'Your commute',
  advice: "Everyone's results are ranked to suit it.",
  none: 'No commute yet',
  claimAdvice: 'Is one of these yours? Claim it, so that you are not counted twice.',
  claim: "That's me",
  claimOf: (label: string): string => `That's me: ${label}`,
  add: 'Add my commute',
  edit: 'Edit my commute',
  save: 'Save commute',
  saved: "Commute saved. Everyone's results now suit it",
  remove: 'Remove my commute',
  release: "This isn't mine",
  full: `This search has ${SEARCH_LIMITS.commuters} commuters, the most that it can take. You can still rate and comment.`,
};
