import type { ReactElement } from 'react';
import type { Credit } from '#domain/places/api';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { creditWords } from '@/constants/placeWords';
import { openOutside } from '@/services/openOutside';
import { useCredits } from '@/services/places';

function CreditCard({ title, use, notice, licence, url }: Credit): ReactElement {
  return (
    <Panel title={title} subtitle={use}>
      <AppText variant="small">{notice}</AppText>
      <Row wrap spread>
        <Tag label={licence} tone="gold" />
        {!!url && (
          <TextLink
            role="link"
            icon="external-link"
            label={creditWords.source}
            aria-label={creditWords.sourceOf(title)}
            onPress={() => openOutside(url)}
          />
        )}
      </Row>
    </Panel>
  );
}

export function CreditsScreen(): ReactElement {
  const credits = useCredits();
  return (
    <Screen title={creditWords.title} subtitle={creditWords.subtitle}>
      <AppText tone="quiet">{creditWords.intro}</AppText>
      <Loaded query={credits}>
        {({ items }) => items.map((credit) => <CreditCard key={credit.title} {...credit} />)}
      </Loaded>
    </Screen>
  );
}
