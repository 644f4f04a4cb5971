import type { ReactElement } from 'react';
import type { HomeDetail } from '#domain/listings/api';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { FactRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { detailWords } from '@/constants/detailWords';
import { homeWords } from '@/constants/homeWords';
import { palette } from '@/constants/palette';
import { typeWords } from '@/constants/searchWords';
import { Rent } from '../Rent';
import { ScoreBadge } from '../ScoreBadge';

export function Overview({ home }: { home: HomeDetail }): ReactElement {
  const facts: [IconName, string][] = [
    ['home', typeWords[home.type]],
    ['moon', detailWords.bedrooms(home.bedrooms)],
    ['droplet', detailWords.bathrooms(home.bathrooms)],
    ['package', homeWords.furnishing(home.furnished)],
  ];
  return (
    <Panel>
      <Column gap="xs">
        <Row spread wrap>
          <Rent pounds={home.rentPcm} variant="display" />
          {home.match && <ScoreBadge score={home.match.score} />}
        </Row>
        <AppText variant="heading" level={2}>
          {homeLabel(home)}
        </AppText>
        <Row gap="xs">
          <Icon name="map-pin" size={14} colour={palette.quiet} />
          <AppText variant="small" tone="quiet" grow selectable>
            {home.address ? `${home.address}, ${home.postcode}` : homeWords.where(home)}
          </AppText>
        </Row>
      </Column>
      <Divider />
      <Row spread wrap gap="md">
        {facts.map(([icon, text]) => (
          <Column key={icon} gap="xs" align="center" style={{ flexGrow: 1 }}>
            <Icon name={icon} colour={palette.goldInk} />
            <AppText variant="label">{text}</AppText>
          </Column>
        ))}
      </Row>
      <Divider />
      <FactRow label={detailWords.deposit} value={formatPounds(home.deposit)} />
      <FactRow label={detailWords.availableLabel} value={detailWords.available(home.availableFrom)} />
    </Panel>
  );
}

export function About({ home }: { home: HomeDetail }): ReactElement {
  return (
    <Panel title={detailWords.about}>
      {!!home.description && <AppText selectable>{home.description}</AppText>}
      {home.features.length > 0 && (
        <Row wrap>
          {home.features.map((feature) => (
            <Tag key={feature} tone="gold" icon="check" label={feature} />
          ))}
        </Row>
      )}
      <Divider />
      {!!home.councilTaxBand && <FactRow label={detailWords.councilTax} value={home.councilTaxBand} />}
      {!!home.energyRating && <FactRow label={detailWords.energy} value={home.energyRating} />}
      <FactRow label={detailWords.listedBy} value={home.agentName} />
    </Panel>
  );
}
