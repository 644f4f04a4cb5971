import type { ReactElement } from 'react';
import type { LeaseRule } from '#domain/lease/finding';
import { MAX_LEASE_NOTES, type LeaseNote } from '#domain/lease/review';
import { leaseTermsSchema } from '#domain/lease/terms';
import { ActionButton } from '@/components/ui/ActionButton';
import { askToDiscard } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/ListRow';
import { PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { Divider } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { BASIC_TERMS, leaseEditorWords as words, leaseWords, TERMS_BY_RULE } from '@/constants/leaseWords';
import type { LeaseEditor } from '@/hooks/useLeaseDraft';
import { CashPanel } from './CashPanel';
import { FindingHeading, FindingText } from './FindingParts';
import { TermInput } from './TermInput';

export function LeaseStep({
  editor,
  onChooseHome,
}: {
  editor: LeaseEditor;
  onChooseHome: () => void;
}): ReactElement {
  const { document, homeLabel, nation } = editor.values;
  return (
    <>
      <Panel title={homeLabel} subtitle={words.rulesFor(nation)}>
        {BASIC_TERMS.map((field) => (
          <TermInput key={field.name} field={field} editor={editor} />
        ))}
        <TextLink
          label={words.changeHome}
          onPress={async () => (!editor.unsaved || (await askToDiscard())) && onChooseHome()}
        />
      </Panel>
      <Panel title={words.pdf}>
        {document && <ListRow icon="file-text" title={document.name} subtitle={words.size(document.bytes)} />}
        <ActionButton
          variant="secondary"
          icon="paperclip"
          label={document ? words.replace : words.attach}
          busy={editor.attaching}
          onPress={editor.attach}
        />
        <PrivacyNotice message={leaseWords.privacy} />
      </Panel>
    </>
  );
}

/** Each rule's terms, with what the rule makes of them so far. */
export function RulesStep({
  editor,
  rules,
}: {
  editor: LeaseEditor;
  rules: readonly LeaseRule[];
}): ReactElement {
  return (
    <>
      {rules.map((rule) => {
        const finding = editor.findings?.find((each) => each.rule === rule);
        return (
          <Panel key={rule}>
            <FindingHeading rule={rule} outcome={finding?.outcome} />
            {TERMS_BY_RULE[rule].map((field) => (
              <TermInput key={field.name} field={field} editor={editor} />
            ))}
            {finding && <Divider />}
            {finding && <FindingText finding={finding} />}
          </Panel>
        );
      })}
    </>
  );
}

const LEVELS = (['concern', 'tip'] as const).map((value) => ({ value, label: words.levels[value] }));

export function NotesStep({
  editor: { values, change, errors, findings },
}: {
  editor: LeaseEditor;
}): ReactElement {
  const { notes } = values;
  const terms = leaseTermsSchema.safeParse(values.terms).data;
  const edit = (index: number, changes: Partial<LeaseNote>): void =>
    change({ notes: notes.map((note, at) => (at === index ? { ...note, ...changes } : note)) });
  return (
    <>
      <Panel>
        <TextField
          multiline
          label={words.summary}
          hint={words.summaryHint}
          error={errors.summary}
          value={values.summary}
          onChangeText={(summary) => change({ summary })}
        />
      </Panel>
      {notes.map(({ level, text }, index) => (
        <Panel key={index}>
          <TextField
            multiline
            label={words.note(index)}
            error={errors[`notes.${index}.text`]}
            value={text}
            onChangeText={(typed) => edit(index, { text: typed })}
          />
          <Segments
            hideLabel
            label={words.noteLevel(index)}
            options={LEVELS}
            value={level}
            onChange={(chosen) => edit(index, { level: chosen })}
          />
          <TextLink
            tone="quiet"
            icon="x"
            label={words.removeNote(index)}
            onPress={() => change({ notes: notes.filter((_, at) => at !== index) })}
          />
        </Panel>
      ))}
      {notes.length < MAX_LEASE_NOTES && (
        <TextLink
          icon="plus"
          label={words.addNote}
          onPress={() => change({ notes: [...notes, { level: 'concern', text: '' }] })}
        />
      )}
      {terms && findings && <CashPanel terms={terms} findings={findings} />}
    </>
  );
}
