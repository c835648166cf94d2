import { addDays, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';

import {
  Button,
  ChoiceChips,
  DateTimeField,
  Notice,
  StepScreen,
  TextButton,
  TextField,
} from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { formatIsoDate } from '@/utils/formatDate';

import { describeInvalidText } from '../itemText';
import { AllowanceResetNote } from './AllowanceResetNote';
import { BLANK_OCCASION, type Occasion } from './occasion';
import { OccasionCard } from './OccasionCard';
import { EventPicker, HolidayPicker } from './OccasionPicker';
import type { StepProps } from './StepProps';
import { formatRemainingAssists, type Drafting } from './useDrafting';

const MAX_NOTE_LENGTH = 200;

type OccasionKind = 'event' | 'holiday' | 'other';

const KINDS: { value: OccasionKind; label: string }[] = [
  { value: 'event', label: 'Event' },
  { value: 'holiday', label: 'Holiday' },
  { value: 'other', label: 'Other' },
];

interface OccasionStepProps {
  step: StepProps;
  /** Null while an event or a holiday is being picked. */
  occasion: Occasion | null;
  onOccasionChange(occasion: Occasion | null): void;
  note: string;
  onNoteChange(note: string): void;
  drafting: Drafting;
  /** True when the existing draft was made for this occasion and note. */
  hasCurrentDraft: boolean;
  onDraft(occasion: Occasion): Promise<void>;
  onWriteManually(occasion: Occasion): Promise<void>;
}

export function OccasionStep(props: OccasionStepProps): ReactElement {
  const { occasion, onOccasionChange, note, drafting, hasCurrentDraft } = props;
  const [pickerKind, setPickerKind] = useState<OccasionKind>('event');
  // Keeps what was typed while a picker is shown.
  const [typedOccasion, setTypedOccasion] = useState(BLANK_OCCASION);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTyped = occasion !== null && !occasion.eventId && !occasion.holidayKey;
  const isExhausted = drafting.remainingCount === 0 && !hasCurrentDraft;
  const titleError = describeInvalidText(occasion?.title ?? '', 'Say what the list is for.');
  const noteError =
    [...note].length > MAX_NOTE_LENGTH
      ? `The note can be up to ${MAX_NOTE_LENGTH} characters.`
      : null;

  function selectKind(kind: OccasionKind): void {
    if (kind === 'other') return onOccasionChange(isTyped ? occasion : typedOccasion);
    if (isTyped) setTypedOccasion(occasion);
    setPickerKind(kind);
    onOccasionChange(null);
  }

  function submitOccasion(action: (occasion: Occasion) => Promise<void>): unknown {
    setIsSubmitted(true);
    return occasion && !titleError ? action(occasion) : undefined;
  }

  const draftLabel = hasCurrentDraft ? 'Back to the draft' : 'Draft my list';
  const footer = occasion && (
    <>
      {drafting.error && !isExhausted && (
        <Notice role="alert" tint="yellow" icon="alert-circle-outline" message={drafting.error} />
      )}
      <Button
        size="large"
        icon={isExhausted ? undefined : 'sparkles-outline'}
        label={isExhausted ? 'No assists left this month' : draftLabel}
        isDisabled={isExhausted}
        onPress={() => (noteError ? undefined : submitOccasion(props.onDraft))}
      />
      {!hasCurrentDraft && (
        <Button
          size={isExhausted ? 'large' : 'medium'}
          variant={isExhausted ? 'primary' : 'ghost'}
          label="Write it myself"
          onPress={() => submitOccasion(props.onWriteManually)}
        />
      )}
    </>
  );
  const Picker = pickerKind === 'event' ? EventPicker : HolidayPicker;

  return (
    <StepScreen
      {...props.step}
      title="What’s coming up?"
      subtitle={
        formatRemainingAssists(drafting.remainingCount) || 'An event, a holiday or anything else.'
      }
      footer={footer}
    >
      {occasion && !isTyped ? (
        <OccasionCard
          occasion={occasion}
          detail={occasion.location}
          accessory={<TextButton label="Change" onPress={() => onOccasionChange(null)} />}
        />
      ) : (
        <ChoiceChips
          label="Kind of occasion"
          options={KINDS}
          value={isTyped ? 'other' : pickerKind}
          onChange={selectKind}
        />
      )}
      {!occasion && <Picker onPick={onOccasionChange} onTypeInstead={() => selectKind('other')} />}
      {isTyped && (
        <TypedOccasionFields
          occasion={occasion}
          error={isSubmitted ? titleError : null}
          onChange={onOccasionChange}
        />
      )}
      {occasion && !isExhausted && (
        <TextField
          label="Anything we should know?"
          placeholder="Optional: who’s going, where, how long"
          hint="A draft sends the title, dates, location and this note. Nothing else."
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={note}
          error={noteError}
          onChangeText={props.onNoteChange}
        />
      )}
      {occasion && isExhausted && drafting.resetsOn && (
        <AllowanceResetNote resetsOn={drafting.resetsOn} />
      )}
    </StepScreen>
  );
}

interface TypedOccasionFieldsProps {
  occasion: Occasion;
  error: string | null;
  onChange(occasion: Occasion): void;
}

function TypedOccasionFields({
  occasion,
  error,
  onChange,
}: TypedOccasionFieldsProps): ReactElement {
  const now = useNow();
  return (
    <>
      <TextField
        label="What’s it for?"
        placeholder="Camping trip, hospital stay"
        returnKeyType="done"
        value={occasion.title}
        error={error}
        onChangeText={(title) => onChange({ ...occasion, title })}
      />
      <DateTimeField
        mode="date"
        label="When"
        placeholder="No date yet"
        value={occasion.startDate ? parseISO(occasion.startDate) : null}
        initialValue={addDays(now, 14)}
        onChange={(date) => onChange({ ...occasion, startDate: formatIsoDate(date) })}
        onClear={() => onChange({ ...occasion, startDate: null })}
      />
    </>
  );
}
