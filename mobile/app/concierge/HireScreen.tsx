import type { ReactElement } from 'react';
import { packageSchema, type ConciergePackage } from '#domain/concierge/request';
import type { Search } from '#domain/searches/search';
import type { ScreenProps } from '@/app/navigation/routes';
import { BriefFields } from '@/components/concierge/BriefFields';
import { requestLine } from '@/components/concierge/requestPhrases';
import { SearchChoice } from '@/components/concierge/SearchChoice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { StepHeading } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
import { briefWords, hireWords } from '@/constants/conciergeWords';
import { useHireForm } from '@/hooks/concierge/useHireForm';
import type { NamedCity } from '@/services/concierge';
import { useCurrentSearch } from '@/services/searches';

interface FormProps {
  place: NamedCity;
  chosen: ConciergePackage;
  searches: Search[];
  suggested: Search | undefined;
}

function BriefStep({ place, chosen, searches, suggested }: FormProps): ReactElement {
  const { form, submit } = useHireForm(place, chosen, suggested);
  const { errors, isSubmitting } = form.formState;
  return (
    <Screen
      title={hireWords.briefTitle}
      subtitle={requestLine({ package: chosen, city: place.city })}
      footer={
        <>
          <Notice
            tone="error"
            message={
              errors.root?.message ?? (Object.keys(errors).length > 0 ? briefWords.checkFields : undefined)
            }
          />
          <ActionButton label={hireWords.toPayment} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <StepHeading step={1} of={2} title={hireWords.briefStep} subtitle={hireWords.briefStepDetail} />
      <BriefFields control={form.control} />
      <SearchChoice control={form.control} searches={searches} city={place.city} />
    </Screen>
  );
}

export function HireScreen({ route: { params } }: ScreenProps<'HireConcierge'>): ReactElement {
  const { search, searches } = useCurrentSearch();
  if (!searches.data) return <WaitingScreen title={hireWords.briefTitle} query={searches} />;
  const active = searches.items.filter(({ status }) => status === 'active');
  return (
    <BriefStep
      place={{ city: params.city, placeId: params.placeId }}
      chosen={packageSchema.catch('full').parse(params.package)}
      searches={active}
      suggested={active.find(({ id }) => id === search?.id)}
    />
  );
}
