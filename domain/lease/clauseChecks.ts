import { countOf } from '../words';
import { judge, type Check } from './finding';
import { wholeDeposit } from './moneyChecks';
import { formatPeriod, longerThan, shorterThan, type Period } from './terms';

export const fixedTerm =
  (allowed: boolean, rule: string): Check =>
  ({ fixedTermMonths: months }) => {
    const said = months
      ? `The lease has a fixed term of ${countOf(months, 'month')}.`
      : 'The tenancy is open-ended.';
    return judge({ rule, terms: [months], faults: [!allowed && !!months && said], fine: said });
  };

export const noticeUpTo =
  (limit: Period, { onlyWhenPeriodic = false } = {}): Check =>
  ({ tenantNotice, fixedTermMonths }) => {
    const said = tenantNotice && `You must give ${formatPeriod(tenantNotice)} of notice to leave.`;
    const tooLong = tenantNotice && longerThan(tenantNotice, limit) && said;
    const appliesNow = !(onlyWhenPeriodic && fixedTermMonths);
    return judge({
      rule: `${onlyWhenPeriodic ? 'Once the tenancy is periodic, the' : 'The'} most that can be asked is ${formatPeriod(limit)}.`,
      terms: [tenantNotice],
      faults: [appliesNow && tooLong],
      doubts: [!appliesNow && tooLong],
      fine: said,
    });
  };

export const yearlyIncrease =
  (notice: Period, { reviewClausesVoid = false } = {}): Check =>
  ({ rentIncreasesPerYear: rises, rentIncreaseNotice: given, rentReviewClause }) =>
    judge({
      rule: `Rent can rise once a year, with ${formatPeriod(notice)} of notice.`,
      terms: [rises, given, reviewClausesVoid ? rentReviewClause : undefined],
      faults: [
        (rises ?? 0) > 1 && `The lease allows ${rises} rises a year.`,
        given &&
          shorterThan(given, notice) &&
          `The lease gives only ${formatPeriod(given)} of notice of a rise.`,
      ],
      doubts: [
        reviewClausesVoid &&
          rentReviewClause &&
          'Its rent review clause has no effect. Ask for it to be taken out.',
      ],
    });

const MAX_POINTS_OVER_BASE = 3;
const NO_INTEREST = 'No interest is charged on late rent.';

export const interestAfter =
  (days: number): Check =>
  ({ chargesLateInterest, lateInterestAfterDays: after, lateInterestOverBase: points }) =>
    judge({
      rule: `Interest can be charged only once rent is ${days} days late, at no more than the base rate plus ${MAX_POINTS_OVER_BASE}%.`,
      terms: [after, points, chargesLateInterest === false || undefined],
      faults: [
        (after ?? days) < days &&
          (after ? `Interest starts after ${countOf(after, 'day')}.` : 'Interest starts at once.'),
        (points ?? 0) > MAX_POINTS_OVER_BASE && `Interest is the base rate plus ${points}%.`,
      ],
      fine: chargesLateInterest === false ? NO_INTEREST : undefined,
    });

export const interestNotResearched: Check = ({
  chargesLateInterest,
  lateInterestAfterDays,
  lateInterestOverBase,
}) => {
  const charges = chargesLateInterest || (lateInterestAfterDays ?? lateInterestOverBase) !== undefined;
  return judge({
    rule: 'We have not researched the rule here.',
    terms: [chargesLateInterest, lateInterestAfterDays, lateInterestOverBase],
    faults: [],
    doubts: [charges && 'The lease charges interest on late rent. Take advice on it.'],
    fine: NO_INTEREST,
  });
};

export const protectedWithin =
  (limit: Period, from = ''): Check =>
  (lease) => {
    const { depositProtected, depositProtectedWithin: within } = lease;
    const rule = `A deposit must go into a protection scheme within ${formatPeriod(limit)}${from}.`;
    if (wholeDeposit(lease) === 0)
      return { outcome: 'ok', message: `There is no deposit to protect. ${rule}` };
    const said = within && `The lease allows ${formatPeriod(within)} to protect it.`;
    return judge({
      rule,
      terms: [depositProtected, within],
      faults: [
        depositProtected === false && 'The lease does not protect the deposit.',
        within && longerThan(within, limit) && said,
      ],
      fine: said ?? 'The lease protects the deposit.',
    });
  };

const PET_ANSWER_DAYS = 28;
const PET_TEXT = {
  allowed: 'Pets are allowed.',
  on_request: 'You can ask to keep a pet.',
  banned: 'The lease bans all pets.',
};
const PET_INSURANCE = 'The lease requires pet insurance.';

export const petRequests: Check = ({ petPolicy, petAnswerDays, petInsuranceRequired }) =>
  judge({
    rule: `A request for a pet must be answered in ${PET_ANSWER_DAYS} days and not unreasonably refused. Silence is not consent, and pet insurance can't be required.`,
    terms: [petPolicy, petAnswerDays, petInsuranceRequired],
    faults: [
      petPolicy === 'banned' && PET_TEXT.banned,
      (petAnswerDays ?? 0) > PET_ANSWER_DAYS && `The landlord may take ${petAnswerDays} days to answer.`,
      petInsuranceRequired && PET_INSURANCE,
    ],
    fine: petPolicy && PET_TEXT[petPolicy],
  });

export const petsUnruled =
  (rule: string): Check =>
  ({ petPolicy, petAnswerDays, petInsuranceRequired }) =>
    judge({
      rule,
      terms: [petPolicy, petAnswerDays, petInsuranceRequired],
      faults: [],
      doubts: [
        petPolicy === 'banned' && `${PET_TEXT.banned} If you have one, ask before signing.`,
        petInsuranceRequired && PET_INSURANCE,
      ],
      fine: petPolicy && PET_TEXT[petPolicy],
    });

export const noBlanketBans: Check = ({ bansChildren, bansBenefits }) =>
  judge({
    rule: "A landlord can't ban children, or people who get benefits.",
    terms: [bansChildren, bansBenefits],
    faults: [
      bansChildren && 'The lease bans children.',
      bansBenefits && 'The lease bans people who get benefits.',
    ],
  });
