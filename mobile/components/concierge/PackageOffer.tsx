import type { ReactElement } from 'react';
import type { ConciergeTerms } from '#domain/concierge/api';
import { PACKAGES, type ConciergePackage } from '#domain/concierge/request';
import { formatPence } from '#domain/money';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { hireWords, packageWords } from '@/constants/conciergeWords';
import { palette } from '@/constants/palette';
import { RadioCard } from './RadioCard';

interface Props {
  city: string;
  pricesPence: ConciergeTerms['pricesPence'];
  chosen: ConciergePackage;
  onChoose: (chosen: ConciergePackage) => void;
}

export const ConciergePitch = ({ city = hireWords.anyCity }: { city?: string }): ReactElement => (
  <Column gap="xs">
    <AppText variant="title" level={2}>
      {hireWords.pitch(city)}
    </AppText>
    <AppText tone="quiet">{hireWords.pitchDetail}</AppText>
  </Column>
);

export function PackageOffer({ city, pricesPence, chosen, onChoose }: Props): ReactElement {
  return (
    <>
      <ConciergePitch city={city} />
      <Column role="radiogroup" aria-label={hireWords.choosePackage}>
        {PACKAGES.map((one) => {
          const { name, summary, includes } = packageWords[one];
          const price = formatPence(pricesPence[one]);
          return (
            <RadioCard
              key={one}
              label={`${name}, ${price}. ${includes.join('. ')}`}
              selected={one === chosen}
              onPress={() => onChoose(one)}
            >
              <Column gap="none">
                <Row spread wrap>
                  <AppText variant="heading">{name}</AppText>
                  <AppText variant="heading" tone="gold">
                    {price}
                  </AppText>
                </Row>
                <AppText variant="small" tone="quiet">
                  {summary}
                </AppText>
              </Column>
              {includes.map((line) => (
                <Row key={line}>
                  <Icon name="check" size={16} colour={palette.goldInk} />
                  <AppText variant="small" grow>
                    {line}
                  </AppText>
                </Row>
              ))}
            </RadioCard>
          );
        })}
      </Column>
      <Notice tone="neutral" message={`${hireWords.oneOff} ${hireWords.free}`} />
    </>
  );
}
