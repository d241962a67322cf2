import type { Recurrence } from '@homepoker/core';
import { instantAt, wallTimeAt } from '@homepoker/core/repeating';
import type { ReactElement, ReactNode } from 'react';
import { DateTimeInput } from '@/platform/date-time-input';
import { ChipChoice, Segmented } from '@/ui/choices';
import { Field, Labelled } from '@/ui/field';
import { repeatNames } from './repeat-names';
import { type DraftFaults, nextEvening, type ScheduleDraft } from './schedule-draft';
import { TimeZoneChoice } from './time-zone-choice';

const WHEN = [
  { value: false, label: 'Now' },
  { value: true, label: 'Later' },
];

interface ScheduleFieldsProps {
  readonly draft: ScheduleDraft;
  readonly faults: DraftFaults;
  /** Only a table's games can repeat. */
  readonly canRepeat: boolean;
  /** A planned night begins with Start. Choosing Now would drop its place and end its series. */
  readonly keepsDate?: boolean;
  /** The night that a series is counted from, if it is not the one in the draft. */
  readonly repeatFrom?: number | null;
  readonly onChange: (changes: Partial<ScheduleDraft>) => void;
  /** Goes under the date and time. */
  readonly children?: ReactNode;
}

function RepeatChoice({ draft, repeatFrom, onChange }: ScheduleFieldsProps): ReactElement {
  const names = repeatNames(repeatFrom ?? (draft.scheduledAt || nextEvening()), draft.timeZone);
  return (
    <Labelled label="Repeat">
      <ChipChoice
        label="Repeat"
        options={[
          { value: null, label: 'Just once' },
          ...Object.entries(names).map(([value, label]) => ({ value: value as Recurrence, label })),
        ]}
        value={draft.repeat}
        onChange={(repeat) => onChange({ repeat })}
      />
    </Labelled>
  );
}

export function ScheduleFields(props: ScheduleFieldsProps): ReactElement {
  const { draft, faults, canRepeat, keepsDate, onChange, children } = props;
  const { scheduledAt, timeZone } = draft;
  // 20:00 stays 20:00 in the new zone.
  const chooseZone = (next: string): void =>
    onChange({
      timeZone: next,
      scheduledAt: scheduledAt && instantAt(wallTimeAt(scheduledAt, timeZone), next),
    });
  return (
    <>
      <Labelled label="When" error={faults.scheduledAt}>
        {!keepsDate && (
          <Segmented
            label="When"
            options={WHEN}
            value={scheduledAt !== null}
            onChange={(isLater) =>
              onChange({ scheduledAt: isLater ? (scheduledAt ?? nextEvening()) : null })
            }
          />
        )}
        {scheduledAt !== null && (
          <>
            <DateTimeInput
              label="Date and time"
              value={scheduledAt}
              timeZone={timeZone}
              onChange={(next) => onChange({ scheduledAt: next })}
            />
            <TimeZoneChoice value={timeZone} onChange={chooseZone} />
            {children}
          </>
        )}
      </Labelled>
      {scheduledAt !== null && (
        <>
          <Field
            label="Place"
            placeholder="Optional"
            value={draft.place}
            error={faults.place}
            onChangeText={(place) => onChange({ place })}
          />
          <Field
            label="Seat limit"
            placeholder="None"
            hint="Once it is full, those who say Going join a waiting list."
            inputMode="numeric"
            value={draft.seatLimit}
            error={faults.seatLimit}
            onChangeText={(seatLimit) => onChange({ seatLimit })}
          />
          {canRepeat && <RepeatChoice {...props} />}
        </>
      )}
    </>
  );
}
