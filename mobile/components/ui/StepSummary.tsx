import type { ReactElement } from 'react';
import { kitWords } from '@/constants/kitWords';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Panel } from './Panel';

export type StepAnswers<Step> = [step: Step, icon: IconName, lines: (string | null | undefined)[]];

interface Props<Step extends string> {
  sections: StepAnswers<Step>[];
  titles: Record<NoInfer<Step>, string>;
  onOpen: (step: NoInfer<Step>) => void;
}

/** The review that ends a long form: what each step holds, and the way back to it. */
export function StepSummary<Step extends string>({ sections, titles, onOpen }: Props<Step>): ReactElement {
  return (
    <Panel variant="rows">
      {sections.map(([step, icon, lines], index) => (
        <ListRow
          key={step}
          divided={index > 0}
          icon={icon}
          title={titles[step]}
          subtitle={lines.filter(Boolean).join('\n') || kitWords.none}
          onPress={() => onOpen(step)}
        />
      ))}
    </Panel>
  );
}
