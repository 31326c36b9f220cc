import * as field from '@porchlight/domain/core/fields';
import { medicationActions } from '@porchlight/domain/medication/actions';
import { doseLogs, isAnswered, medications } from '@porchlight/domain/medication/medication';
import { needsRefill } from '@porchlight/domain/medication/stock';
import { doseAt, type Dose } from '@porchlight/domain/medication/today';
import { isoInstant } from '@porchlight/domain/time/moments';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useRecord, useRecords } from '../../state/records';
import { DoseCard } from './DoseCard';
import { DoseRow } from './DoseRow';
import { DoseSheet } from './DoseSheet';
import { useTodaysDoses } from './useTodaysDoses';

export interface DoseLink {
  medicationId?: string;
  scheduledAt?: string;
  /** The button that was pressed on the notification, if one was. */
  answer?: string;
}

const GO_HOME = { label: 'Go to Home', onPress: () => go('Home') };

/** Logs a notification's answer once. Returns whether the dose turned out to have been answered before. */
function useAnswerFromLink({ medication, scheduledAt, log }: Dose, answer: DoseLink['answer']): boolean {
  const act = useAct();
  const { clock } = useDevice();
  const navigation = useNavigation<NavigationProp<{ Dose: DoseLink }, 'Dose'>>();
  const [arrival, setArrival] = useState({ answer, wasAnswered: isAnswered(log) });
  if (answer !== undefined && answer !== arrival.answer) setArrival({ answer, wasAnswered: isAnswered(log) });

  const logAnswer = useEffectEvent(() => {
    if (answer !== 'taken' && answer !== 'skipped') return;
    // A reload, or coming back to this address, must not answer again.
    navigation.setParams({ answer: undefined });
    const entry = { scheduledAt, action: answer, at: isoInstant(clock.now()), unlessAnswered: true } as const;
    if (!isAnswered(log)) void act(medicationActions.log, medication.id, entry);
  });
  useEffect(() => logAnswer(), [answer]);
  // Another device's answer may come to light only once this one has synced.
  return arrival.wasAnswered || (arrival.answer !== undefined && arrival.answer !== log?.action);
}

function LinkedDose({ dose, answer }: { dose: Dose; answer: DoseLink['answer'] }): ReactNode {
  const wasAnswered = useAnswerFromLink(dose, answer);
  const [correction, setCorrection] = useState<'open' | 'closed'>();
  const { medication, log } = dose;
  if (!isAnswered(log)) return <DoseCard dose={dose} />;
  return (
    <>
      <View role="status">
        {wasAnswered && correction !== 'closed' ? (
          <EmptyView
            icon="information"
            hue="warning"
            title={`Already logged as ${log.action}`}
            hint="Nothing was changed."
          />
        ) : (
          <EmptyView
            icon="checkmark"
            hue="good"
            title={`Logged as ${log.action}`}
            hint="Open it below if that isn’t right."
          />
        )}
      </View>
      <Rows>
        <DoseRow dose={dose} onOpen={() => setCorrection('open')} />
      </Rows>
      {needsRefill(medication) && (
        <Callout
          kind="warning"
          icon="cube-outline"
          lead="Time to refill."
          text={`You have ${medication.stock} left.`}
        />
      )}
      {correction === 'open' && <DoseSheet dose={dose} onClose={() => setCorrection('closed')} />}
    </>
  );
}

/** Where a reminder leads. It shows only that dose and any others that are due, so it is open to every child. */
export function DosePage({ medicationId, scheduledAt, answer }: DoseLink): ReactNode {
  const dates = useDates();
  const medication = useRecord(medications, medicationId);
  const logs = useRecords(doseLogs);
  const today = useTodaysDoses();
  const linked = useMemo(() => {
    const instant = field.instant.safeParse(scheduledAt).data;
    return medication && instant ? doseAt(medication, instant, logs, dates.now) : undefined;
  }, [medication, scheduledAt, logs, dates.now]);
  if (!today)
    return (
      <Page title="Your dose" width="form">
        <Skeleton />
      </Page>
    );

  const alsoDue = today.filter(({ id, state }) => state === 'due' && id !== linked?.id);
  return (
    <Page title="Your dose" subtitle={linked && dates.dayAndTime(linked.scheduledAt)} width="form">
      {linked && <LinkedDose key={linked.id} dose={linked} answer={answer} />}
      {!linked && medicationId !== undefined && (
        <Callout
          kind="warning"
          icon="information-circle"
          lead="Nothing was logged."
          text="That reminder is for a dose that has since been moved, stopped or deleted."
        />
      )}
      {linked && alsoDue.length > 0 && <Heading title="Also due" />}
      {alsoDue.map((dose) => (
        <DoseCard key={dose.id} dose={dose} />
      ))}
      {!linked && alsoDue.length === 0 ? (
        <EmptyView
          icon="medkit"
          hue="medication"
          title="No dose is due"
          hint="A dose shows here when its time comes."
          action={{ ...GO_HOME, icon: 'home-outline' }}
        />
      ) : (
        <Button kind="quiet" {...GO_HOME} />
      )}
    </Page>
  );
}
