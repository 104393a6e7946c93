import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { isFutureOnset, isOnsetOverOneDayOld } from '@tele/contract/requests';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useServerTime, useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ChoiceField, type Choice } from '../../../ui/ChoiceField';
import { FormTextField, InvalidFieldAnchor, useFieldError } from '../../../ui/form';
import { Column, Row } from '../../../ui/Layout';
import { formatHoursAndMinutes } from './format-duration';
import { buildPickedOnset, formatOnsetDate, parseOnset, type OnsetKind } from './onset-form';
import { strokeStrings } from './strings';
import type { StrokeFormValues } from './stroke-form';

type OnsetChoice = number | 'typed';

const QUICK_CHOICE_MINUTES: Record<OnsetKind, number[]> = {
  witnessed: [15, 30, 45, 60, 90, 120, 180],
  lastKnownWell: [30, 60, 120, 240, 360, 480, 720],
};
/** A quick choice stays highlighted only while it is still about right. */
const HIGHLIGHT_TOLERANCE_MS = 3 * MINUTE_MS;

/** Each kind of onset has its own quick choices, so that one tap gives both the kind and the time. */
export function OnsetFields(): ReactElement {
  const { feed } = useSession();
  const strings = useStrings(strokeStrings);
  const now = useServerTime(10 * SECOND_MS);
  const [{ value: form }, , helpers] = useField<StrokeFormValues>('stroke');
  const kindError = useFieldError('stroke.onsetKind');
  const onsetAt = parseOnset(form, now);

  function chooseOnset(onsetKind: OnsetKind, choice: OnsetChoice): void {
    const time =
      choice === 'typed'
        ? { onsetTime: '' }
        : buildPickedOnset(subMinutes(feed.getServerTime(), choice));
    const onsetTimestamp = feed.serverClock.createTimestamp();
    void helpers.setValue({
      ...form,
      ...time,
      onsetKind,
      onsetTimestamp,
      wasClockChanged: undefined,
    });
  }

  function findSelectedChoice(kind: OnsetKind): OnsetChoice | undefined {
    if (kind !== form.onsetKind) return undefined;
    const elapsedMs = now.getTime() - Date.parse(onsetAt ?? '');
    const isCurrent = (minutes: number): boolean =>
      Math.abs(elapsedMs - minutes * MINUTE_MS) < HIGHLIGHT_TOLERANCE_MS;
    return QUICK_CHOICE_MINUTES[kind].find(isCurrent) ?? 'typed';
  }

  function listOnsetChoices(kind: OnsetKind): Choice<OnsetChoice>[] {
    return [
      ...QUICK_CHOICE_MINUTES[kind].map((value) => ({
        value,
        label: formatHoursAndMinutes(value * MINUTE_MS),
      })),
      { value: 'typed', label: strings.otherTime },
    ];
  }

  return (
    <>
      {(['witnessed', 'lastKnownWell'] as const).map((kind) => (
        <InvalidFieldAnchor key={kind} isInvalid={kindError !== undefined}>
          <ChoiceField
            label={strings.onsetQuestions[kind]}
            error={kindError && strings.onsetRequired}
            layout="fourColumns"
            choices={listOnsetChoices(kind)}
            value={findSelectedChoice(kind)}
            onChange={(choice) => chooseOnset(kind, choice)}
          />
        </InvalidFieldAnchor>
      ))}
      {form.onsetKind && (
        <Row style={styles.topAligned}>
          <Column isFlexible>
            <FormTextField
              name="stroke.onsetTime"
              label={strings.onsetTime}
              placeholder="HH:MM"
              keyboardType="numbers-and-punctuation"
            />
          </Column>
          <Column isFlexible>
            <FormTextField
              name="stroke.onsetDate"
              label={strings.onsetDate}
              keyboardType="numbers-and-punctuation"
            />
          </Column>
        </Row>
      )}
      {onsetAt !== undefined && isFutureOnset(onsetAt, now) && (
        <Button
          label={strings.wasYesterday}
          variant="secondary"
          onPress={() =>
            void helpers.setValue({ ...form, onsetDate: formatOnsetDate(subDays(now, 1)) })
          }
        />
      )}
      {onsetAt !== undefined && isOnsetOverOneDayOld(onsetAt, now) && (
        <Banner tone="warning" message={strings.lateOnsetWarning} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ topAligned: { alignItems: 'flex-start' } });
